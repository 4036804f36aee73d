import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, deferred, Stack } from "@/components";
import { shareView } from "@/lib/device/capture";
import { toastFailure } from "@/lib/feedback";
import type { Swimmer } from "@shared/contract/swimmers";

const IdCard = deferred(() => import("./IdCard"));

export function IdCardExport({ swimmer }: { swimmer: Swimmer }): ReactElement {
  const { t } = useTranslation("swimmers");
  const card = useRef<View>(null);
  const [busy, setBusy] = useState(false);

  function exportImage(): void {
    setBusy(true);
    shareView(card, `id-card-${swimmer.code}.png`)
      .catch(toastFailure)
      .finally(() => setBusy(false));
  }

  return (
    <Stack gap="lg" style={styles.column}>
      <View ref={card} collapsable={false}>
        <IdCard swimmer={swimmer} />
      </View>
      <Button
        variant="secondary"
        icon="download"
        label={t("card.export")}
        busy={busy}
        onPress={exportImage}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ column: { width: "100%", maxWidth: 360, alignSelf: "center" } });
