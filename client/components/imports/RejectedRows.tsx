import { t as translate } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { RejectGroup } from "@shared/formats/problems";
import { formatNumber } from "@shared/rules/numbers";
import { ListRow, Text } from "@/components";
import { ReviewSection } from "./ReviewSection";

/** Lines 4, 9 and 120 more */
export function describeLines({ lines, count }: Omit<RejectGroup, "reason">): string {
  const listed = translate("imports:rejects.lines", { count, lines: lines.join(", ") });
  const more = count - lines.length;
  return more > 0
    ? translate("imports:rejects.andMore", { listed, more: formatNumber(more) })
    : listed;
}

export function RejectedRows({ groups }: { groups: RejectGroup[] }): ReactElement {
  const { t } = useTranslation("imports");
  const total = groups.reduce((sum, group) => sum + group.count, 0);
  return (
    <ReviewSection title={t("rejects.title")} items={groups} total={total}>
      {(group) => (
        <ListRow
          key={group.reason}
          icon="slash"
          tone="bad"
          title={t("flow.rows", { count: group.count, rows: formatNumber(group.count) })}
        >
          <Text>{group.reason}</Text>
          <Text variant="meta">{describeLines(group)}</Text>
        </ListRow>
      )}
    </ReviewSection>
  );
}
