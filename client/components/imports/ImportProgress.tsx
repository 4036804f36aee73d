import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { ProgressBar, Row, Text } from "@/components";
import { useColors } from "@/hooks/useColors";

/** Shares from 0 to 1. */
export interface Progress {
  sent: number;
  /** Only while the server says how much it has stored. */
  stored?: number;
}

interface Props extends Progress {
  doing: "checking" | "saving";
}

/** The bar shows only what is measured. The spinner covers the server's reading in between. */
export function ImportProgress({ doing, sent, stored }: Props): ReactElement {
  const { t } = useTranslation("imports");
  const { accent } = useColors();
  const sending = !stored && sent > 0 && sent < 1;
  const percent = Math.floor(100 * (sending ? sent : (stored ?? 0)));
  return (
    <>
      <Row>
        <ActivityIndicator aria-hidden color={accent} />
        <Text variant="label" aria-live="polite" grow>
          {t(sending ? "flow.sending" : `flow.${doing}`)}
        </Text>
        {percent > 0 && <Text variant="label">{t("flow.percent", { percent })}</Text>}
      </Row>
      {percent > 0 && <ProgressBar label={t("flow.progress")} percent={percent} />}
    </>
  );
}
