import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { UnknownId } from "@shared/contract/imports";
import { Button, ListRow } from "@/components";
import { SwimmerPicker } from "@/components/swimmers/SwimmerPicker";
import { useLinkTerminalId } from "@/hooks/imports";
import { useAllSwimmers } from "@/hooks/swimmers";
import { confirm, toast, toastFailure } from "@/lib/feedback";
import { describeLines } from "./RejectedRows";
import { ReviewSection } from "./ReviewSection";

interface Props {
  ids: UnknownId[];
  onLinked: () => void;
}

export function UnknownIds({ ids, onLinked }: Props): ReactElement {
  const { t } = useTranslation("imports");
  const [linking, setLinking] = useState<string>();
  const link = useLinkTerminalId();
  const swimmers = useAllSwimmers();

  async function linkTo(number: string, swimmerId: string): Promise<void> {
    const swimmer = swimmers.find(({ id }) => id === swimmerId);
    if (!swimmer) return;
    const words = { number, name: swimmer.name, old: swimmer.terminalId };
    const agreed =
      !swimmer.terminalId ||
      (await confirm({
        title: t("unknown.replaceTitle"),
        message: t("unknown.replace", words),
        confirmLabel: t("unknown.replaceIt"),
      }));
    if (!agreed) return;
    await link.mutateAsync({ id: swimmer.id, body: { terminalId: number } });
    toast(t("unknown.linked", words));
    onLinked();
  }

  return (
    <>
      <ReviewSection title={t("unknown.title")} hint={t("unknown.hint")} items={ids}>
        {(id) => (
          <ListRow
            key={id.number}
            icon="help-circle"
            title={[t("unknown.id", id), id.name].filter(Boolean).join(" · ")}
            meta={describeLines(id)}
            trailing={
              <Button
                small
                variant="secondary"
                label={t("unknown.link")}
                aria-label={t("unknown.linkId", id)}
                onPress={() => setLinking(id.number)}
              />
            }
          />
        )}
      </ReviewSection>
      {!!linking && (
        <SwimmerPicker
          title={t("unknown.whose", { number: linking })}
          onClose={() => setLinking(undefined)}
          onChoose={(swimmerId) => linkTo(linking, swimmerId).catch(toastFailure)}
        />
      )}
    </>
  );
}
