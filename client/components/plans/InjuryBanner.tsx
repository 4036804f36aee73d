import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SquadMember } from "@shared/contract/plans";
import { Banner } from "@/components";

export function InjuryBanner({ squad = [] }: { squad?: SquadMember[] }): ReactElement | null {
  const { t } = useTranslation("plans");
  const lines = squad
    .filter(({ injuries }) => injuries.length > 0)
    .map(({ name, injuries }) => {
      const parts = injuries.map(({ bodyPart, status }) =>
        status === "recovering" ? t("squad.recovering", { bodyPart }) : bodyPart,
      );
      return `${name}: ${parts.join(", ")}`;
    });
  if (lines.length === 0) return null;
  return (
    <Banner
      tone="accent"
      title={t("squad.injuries", { count: lines.length })}
      message={lines.join("\n")}
    />
  );
}
