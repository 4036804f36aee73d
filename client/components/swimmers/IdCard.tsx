import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Avatar, Row, Stack, Text } from "@/components";
import { LIGHT, RADIUS, SPACE } from "@/constants";
import { ColorsContext } from "@/hooks/useColors";
import { useMember } from "@/lib/session";
import type { Swimmer } from "@shared/contract/swimmers";

/** Always light, since it is printed and scanned. */
export default function IdCard({ swimmer }: { swimmer: Swimmer }): ReactElement {
  const { t } = useTranslation("swimmers");
  const { academyName } = useMember();
  const { name, photoUrl, batchName, code } = swimmer;
  return (
    <ColorsContext value={LIGHT}>
      <View style={styles.card} testID="id-card">
        <Stack gap="xs" pad="lg" style={styles.band}>
          <Text variant="section" tone="onTone">
            {t("card.kind")}
          </Text>
          <Text variant="heading" tone="onTone">
            {academyName}
          </Text>
        </Stack>
        <Row gap="lg" pad="lg">
          <Avatar name={name} photoUrl={photoUrl} size={84} />
          <Stack gap="xs" grow>
            <Text variant="heading">{name}</Text>
            <Text tone="neutral">{batchName}</Text>
          </Stack>
        </Row>
        <Stack gap="none" align="center" style={styles.code}>
          <View accessible role="img" aria-label={t("card.qr", { code })}>
            <QRCode value={code} size={184} ecl="H" quietZone={SPACE.xl} color={LIGHT.text} />
          </View>
          <Text variant="figure" style={styles.digits}>
            {code}
          </Text>
        </Stack>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: LIGHT.card,
    borderColor: LIGHT.hairline,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
  },
  band: { backgroundColor: LIGHT.water },
  code: { paddingBottom: SPACE.xl, borderTopWidth: 1, borderColor: LIGHT.hairline },
  // A browser's export cannot draw tabular figures, and would leave gaps between the digits.
  digits: { letterSpacing: 3, fontVariant: ["proportional-nums"] },
});
