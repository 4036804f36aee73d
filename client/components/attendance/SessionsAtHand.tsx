import { useNavigation } from "@react-navigation/native";
import { useSyncExternalStore, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Icon, Row, Section, StatusPill, Text } from "@/components";
import {
  type RegisterRead,
  useKeepPhotosOffline,
  useKeptRegister,
  useLiveRegister,
  useLostMarkNotice,
} from "@/hooks/register";
import { type ApiQuery, useApiQuery } from "@/hooks/useApi";
import { headcountOf, isUnderWay, sessionsAtHand } from "@/lib/attendance/sessions";
import { serverNow, watchClock } from "@/lib/clock";
import { useMember } from "@/lib/session";
import { attendanceApi, type Poolside } from "@shared/contract/attendance";
import { dayOf, MINUTE_MS } from "@shared/rules/calendar";
import { HeadcountBar } from "./HeadcountBar";
import { whenHeld } from "./wording";

const thisMinute = (): number => Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS;

function RegisterCard({ read, now }: { read: RegisterRead; now: number }): ReactElement {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const { session, rows } = useLiveRegister(read);
  const count = headcountOf(rows);
  const begun = rows.some(({ mark }) => mark);
  const step = session.date > dayOf(now) ? "ahead" : begun ? "open" : "take";
  return (
    <Card
      edge="accent"
      testID="session-at-hand"
      title={session.batchName}
      meta={`${whenHeld(session)} · ${t("swimmers", { count: count.roster })}`}
      trailing={
        isUnderWay(session, now) ? (
          <StatusPill icon="play" tone="good" label={t("home.now")} />
        ) : (
          <StatusPill icon="clock" label={t("home.next")} />
        )
      }
      onPress={() => navigation.navigate("Register", { sessionId: session.id })}
    >
      {begun && <HeadcountBar count={count} />}
      <Row gap="xs">
        <Text variant="button" tone="accent">
          {t(`home.${step}`)}
        </Text>
        <Icon name="arrow-right" size={18} tone="accent" />
      </Row>
    </Card>
  );
}

function KeptCard(props: { pack: ApiQuery<Poolside>; sessionId: string; now: number }): ReactNode {
  const read = useKeptRegister(props.pack, props.sessionId);
  return read && <RegisterCard read={read} now={props.now} />;
}

/** Home opens first, so this also stores the registers that the poolside will need. */
export default function SessionsAtHand({ batchId }: { batchId?: string }): ReactElement | null {
  const { t } = useTranslation("attendance");
  const { uid } = useMember();
  const now = useSyncExternalStore(watchClock, thisMinute);
  const pack = useApiQuery(attendanceApi.poolside, {});
  useKeepPhotosOffline(pack.data);
  useLostMarkNotice();

  const inFilter = pack.data?.sessions.filter((one) => !batchId || one.batchId === batchId) ?? [];
  const sessions = sessionsAtHand(inFilter, uid, now);
  if (sessions.length === 0) return null;
  return (
    <Section title={t("home.title")}>
      {sessions.map(({ id }) => (
        <KeptCard key={id} pack={pack} sessionId={id} now={now} />
      ))}
    </Section>
  );
}
