import { CameraView, useCameraPermissions } from "expo-camera";
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmptyState, Loading } from "@/components";
import { LIGHT, RADIUS } from "@/constants";
import { useColors } from "@/hooks/useColors";

const QR_ONLY = { barcodeTypes: ["qr" as const] };
/** A card is read twice a second, and counts again only after being out of sight for this long. */
const OUT_OF_SIGHT_MS = 3000;

interface Props {
  onCode: (text: string) => void;
  /** Beneath the picture, for as long as the camera works. */
  children: ReactNode;
}

export default function Scanner({ onCode, children }: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const colors = useColors();
  const [permission, ask] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const lastSeen = useRef(new Map<string, number>());
  // In a browser the camera keeps the first listener that it is given.
  const listener = useRef(onCode);
  useLayoutEffect(() => {
    listener.current = onCode;
  });

  function read({ data }: { data: string }): void {
    const now = performance.now();
    const before = lastSeen.current.get(data) ?? -Infinity;
    lastSeen.current.set(data, now);
    if (now - before > OUT_OF_SIGHT_MS) listener.current(data);
  }

  function tryAgain(): void {
    setBroken(false);
    void ask();
  }

  if (!permission) return <Loading />;
  if (!permission.granted || broken) {
    const problem = broken ? "broken" : "refused";
    return (
      <EmptyState
        icon="camera-off"
        title={t(`scan.${problem}`)}
        message={t(`scan.${problem}Hint`)}
        action={{ label: t("scan.retry"), icon: "refresh-cw", onPress: tryAgain }}
      />
    );
  }
  return (
    <>
      <View style={[styles.view, { backgroundColor: colors.scrim }]}>
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={() => setBroken(true)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame} />
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
  },
  frame: {
    width: 220,
    height: 220,
    borderWidth: 3,
    borderRadius: RADIUS.sheet,
    borderColor: LIGHT.card,
  },
});
