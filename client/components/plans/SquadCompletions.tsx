import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SquadMember } from "@shared/contract/plans";
import { formatInstant } from "@shared/rules/calendar";
import { ListRow, ProgressBar, RowGroup, Section, Stack, Text } from "@/components";

export function SquadCompletions({ squad }: { squad: SquadMember[] }): ReactElement {
  const { t } = useTranslation("plans");
  if (squad.length === 0) return <Text tone="neutral">{t("squad.empty")}</Text>;
  const waiting = squad.filter(({ completion }) => !completion);
  const done = squad.length - waiting.length;
  const title = t("squad.done", { done, count: squad.length });
  return (
    <Section title={title}>
      <RowGroup>
        <Stack pad="lg">
          <ProgressBar label={title} percent={(100 * done) / squad.length} />
          {waiting.length > 0 && (
            <Text variant="meta">
              {t("squad.notDone", { names: waiting.map(({ name }) => name).join(", ") })}
            </Text>
          )}
        </Stack>
        {squad.map(
          ({ swimmerId, name, completion }) =>
            completion && (
              <ListRow
                key={swimmerId}
                icon="check"
                tone="good"
                title={name}
                meta={formatInstant(Date.parse(completion.doneAt))}
              >
                {!!completion.note && <Text>{completion.note}</Text>}
              </ListRow>
            ),
        )}
      </RowGroup>
    </Section>
  );
}
