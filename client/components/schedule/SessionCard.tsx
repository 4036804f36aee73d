import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Session } from "@shared/contract/sessions";
import { formatWeekday } from "@shared/rules/calendar";
import { groupBy, stateOf } from "@shared/rules/schedule";
import { Card, Row, Section, ShowMore, StatusPill, Text } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useToday } from "@/lib/clock";
import type { Overlaid } from "@/lib/outbox/overlay";
import { useMember } from "@/lib/session";
import { hoursOf, STATE_LOOKS, whenOf } from "./wording";

interface Props {
  session: Overlaid<Session>;
}

export function SessionPills({ session }: Props): ReactElement {
  const { t } = useTranslation("schedule");
  const state = stateOf(session, useToday());
  const { headcount: count, attended, hasPlan } = session;
  return (
    <Row wrap gap="xs">
      <StatusPill {...STATE_LOOKS[state]} label={t(`state.${state}`)} />
      {count !== null && state !== "cancelled" && (
        <StatusPill
          icon="users"
          label={t(state === "held" ? "session.came" : "swimmers", { count, attended })}
        />
      )}
      {hasPlan && <StatusPill icon="clipboard" tone="accent" label={t("session.hasPlan")} />}
      {session.extra && <StatusPill icon="plus" label={t("session.extra")} />}
      {!!session.substituteUid && <StatusPill icon="repeat" label={t("field.substitute")} />}
      <SyncPill sync={session.sync} />
    </Row>
  );
}

export function SessionCard({ session, dated }: Props & { dated?: boolean }): ReactElement {
  const navigation = useNavigation();
  const isStaff = useMember().role !== "swimmer";
  const { tone } = STATE_LOOKS[stateOf(session, useToday())];
  const remark = session.cancelReason || session.note;
  return (
    <Card
      edge={tone}
      title={dated ? whenOf(session) : hoursOf(session)}
      meta={[session.batchName, session.coachName].filter(Boolean).join(" · ")}
      onPress={
        isStaff ? () => navigation.navigate("Session", { sessionId: session.id }) : undefined
      }
    >
      <SessionPills session={session} />
      {!!remark && <Text variant="meta">{remark}</Text>}
    </Card>
  );
}

const CARDS_AT_A_TIME = 30;

export function SessionsByDay({ sessions }: { sessions: Overlaid<Session>[] }): ReactElement {
  const [shown, setShown] = useState(CARDS_AT_A_TIME);
  const loadMore = (): void => setShown(shown + CARDS_AT_A_TIME);
  return (
    <>
      {[...groupBy(sessions.slice(0, shown), ({ date }) => date)].map(([date, ofDay]) => (
        <Section key={date} title={formatWeekday(date)}>
          {ofDay.map((session) => (
            <SessionCard key={session.id} session={session} />
          ))}
        </Section>
      ))}
      <ShowMore list={{ hasMore: sessions.length > shown, isLoadingMore: false, loadMore }} />
    </>
  );
}
