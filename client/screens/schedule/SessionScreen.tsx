import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Session } from "@shared/contract/sessions";
import { Banner, Button, ListRow, QueryState, RowGroup, Screen } from "@/components";
import { SessionPlanCard } from "@/components/plans/SessionPlanCard";
import { SessionPills } from "@/components/schedule/SessionCard";
import { SESSION_SHEETS, useSessionEdit } from "@/components/schedule/SessionSheets";
import { whenOf } from "@/components/schedule/wording";
import { useScheduledSession } from "@/hooks/sessions";
import { useToday } from "@/lib/clock";
import { toastFailure } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";

function SessionDetails({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation("schedule");
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<keyof typeof SESSION_SHEETS>();
  const editing = { session, onClose: () => setSheet(undefined) };
  const edit = useSessionEdit(editing);
  const { id: sessionId, batchId, status } = session;
  const isDue = session.date <= useToday();
  const OpenSheet = sheet && SESSION_SHEETS[sheet];

  return (
    <>
      <SessionPills session={session} />
      {status === "cancelled" && (
        <Banner
          tone="bad"
          message={session.cancelReason || t("state.cancelled")}
          action={{
            label: t("session.restore"),
            onPress: () => void edit({ status: "planned" }, "restored").catch(toastFailure),
          }}
        />
      )}
      {status !== "cancelled" && (
        <Button
          variant={isDue ? "primary" : "secondary"}
          icon="check-square"
          label={t(isDue ? "session.register" : "session.roster")}
          onPress={() => navigation.navigate("Register", { sessionId })}
        />
      )}
      <SessionPlanCard sessionId={sessionId} />
      <RowGroup>
        {status === "planned" && isDue && (
          <ListRow
            icon="play"
            tone="good"
            title={t("session.start")}
            meta={t("session.startHint")}
            onPress={() => void edit({ status: "held" }, "started").catch(toastFailure)}
          />
        )}
        {status === "held" && !session.attended && (
          <ListRow
            icon="rotate-ccw"
            title={t("session.unstart")}
            meta={t("session.unstartHint")}
            onPress={() => void edit({ status: "planned" }, "saved").catch(toastFailure)}
          />
        )}
        {status === "planned" && (
          <ListRow
            icon="corner-up-right"
            title={t("session.move")}
            onPress={() => setSheet("move")}
          />
        )}
        <ListRow
          icon="repeat"
          title={t("session.substitute")}
          meta={t("session.takenBy", { name: session.coachName })}
          onPress={() => setSheet("substitute")}
        />
        <ListRow
          icon="message-square"
          title={t("session.note")}
          meta={session.note}
          onPress={() => setSheet("note")}
        />
        <ListRow
          icon="layers"
          title={t("session.batch")}
          meta={session.batchName}
          onPress={() => navigation.navigate("Batch", { batchId })}
        />
        {status !== "cancelled" && (
          <ListRow
            icon="x-circle"
            tone="bad"
            title={t("session.cancel")}
            onPress={() => setSheet("cancel")}
          />
        )}
      </RowGroup>
      {OpenSheet && <OpenSheet {...editing} />}
    </>
  );
}

export default function SessionScreen({ route }: ScreenProps<"Session">): ReactElement {
  const { t } = useTranslation("schedule");
  const query = useScheduledSession(route.params.sessionId);
  return (
    <Screen
      title={query.data?.batchName ?? t("session.title")}
      subtitle={query.data && whenOf(query.data)}
    >
      <QueryState query={query}>{(session) => <SessionDetails session={session} />}</QueryState>
    </Screen>
  );
}
