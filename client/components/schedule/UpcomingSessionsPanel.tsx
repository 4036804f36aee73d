import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, QueryState } from "@/components";
import { useUpcomingSessions } from "@/hooks/sessions";
import { SessionsByDay } from "./SessionCard";

export function UpcomingSessionsPanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("schedule");
  return (
    <QueryState query={useUpcomingSessions(swimmerId)}>
      {(sessions) =>
        sessions.length === 0 ? (
          <EmptyState icon="calendar" message={t("own.empty")} />
        ) : (
          <SessionsByDay sessions={sessions} />
        )
      }
    </QueryState>
  );
}
