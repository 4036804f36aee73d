import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components";
import { useUpcomingSessions } from "@/hooks/sessions";
import { useMember } from "@/lib/session";
import { SessionCard } from "./SessionCard";

/** The next session that is on, and the first one called off before it. */
export default function NextSessionSection(): ReactElement | null {
  const { t } = useTranslation("schedule");
  const sessions = useUpcomingSessions(useMember().swimmerId ?? "").items;
  const next = sessions.find(({ status }) => status !== "cancelled");
  const shown = sessions.filter((session, index) => index === 0 || session === next);
  if (shown.length === 0) return null;
  return (
    <Section title={t("own.next")}>
      {shown.map((session) => (
        <SessionCard key={session.id} session={session} dated />
      ))}
    </Section>
  );
}
