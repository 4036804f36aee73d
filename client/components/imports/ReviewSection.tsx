import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatNumber } from "@shared/rules/numbers";
import { Button, RowGroup, Section, Text } from "@/components";

interface Props<Item> {
  title: string;
  hint?: string;
  items: Item[];
  /** When the server listed only some of them. */
  total?: number;
  /** Gives a keyed row. */
  children: (item: Item) => ReactElement;
}

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

/** One list of a review. It starts short, and is not there at all when it has no rows. */
export function ReviewSection<Item>({
  title,
  hint,
  items,
  total = items.length,
  children,
}: Props<Item>): ReactElement | null {
  const { t } = useTranslation(["imports", "common"]);
  const [shown, setShown] = useState(FIRST_ROWS);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} · ${formatNumber(total)}`}>
      {!!hint && <Text variant="meta">{hint}</Text>}
      <RowGroup>{items.slice(0, shown).map(children)}</RowGroup>
      {shown < items.length && (
        <Button
          variant="text"
          label={t("common:showMore")}
          aria-label={t("flow.showMoreOf", { title })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </Section>
  );
}
