import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ListRow, RowGroup, Screen, Section } from "@/components";
import { ConfirmDeletion } from "@/components/account/ConfirmDeletion";
import { useDeletion } from "@/hooks/deletion";
import { toast } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

const OUTCOMES = [
  { heading: "goes", icon: "trash-2", tone: "bad", rows: ["logs", "health", "photo", "own"] },
  { heading: "stays", icon: "archive", tone: "neutral", rows: ["register", "fees", "safety"] },
] as const;

export default function DeleteMyDataScreen({
  navigation,
}: ScreenProps<"DeleteMyData">): ReactElement {
  const { t } = useTranslation("account");
  const { name } = useMember();
  const erase = useDeletion("myData");
  const title = t("deletion.myData.title");

  async function confirm(code: string): Promise<void> {
    await erase(code);
    toast(t("deletion.myData.done"));
    navigation.goBack();
  }

  return (
    <Screen
      title={title}
      subtitle={name}
      footer={<ConfirmDeletion title={title} onConfirm={confirm} />}
    >
      <Banner tone="accent" message={t("deletion.myData.warning")} />
      {OUTCOMES.map(({ heading, rows, ...look }) => (
        <Section key={heading} title={t(`deletion.${heading}`)}>
          <RowGroup>
            {rows.map((row) => (
              <ListRow
                key={row}
                {...look}
                title={t(`deletion.myData.${row}`)}
                meta={t(`deletion.myData.${row}Hint`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
