import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, deferred, Stack } from "@/components";
import { useBusyPress } from "@/hooks/useBusyPress";
import { shareView } from "@/lib/device/capture";
import type { Swimmer } from "@shared/contract/swimmers";

const IdCard = deferred(() => import("./IdCard"));

export function IdCardExport({ swimmer }: { swimmer: Swimmer }): ReactElement {
  const { t } = useTranslation("swimmers");
  const card = useRef<View>(null);
  const exporting = useBusyPress(() => shareView(card, `id-card-${swimmer.code}.png`));

  return (
    <Stack gap="lg" style={styles.column}>
      <View ref={card} collapsable={false}>
        <IdCard swimmer={swimmer} />
      </View>
      <Button variant="secondary" icon="download" label={t("card.export")} {...exporting} />
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { width: "100%", maxWidth: 360, alignSelf: "center" } });
