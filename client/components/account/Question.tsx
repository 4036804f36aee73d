import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { Banner } from "../Banner";
import { Button, type Action } from "../Button";
import { Screen } from "../Screen";
import { Row } from "../Stack";

interface Props {
  title: string;
  subtitle: string;
  progress?: { step: number; steps: number };
  onBack?: () => void;
  next: Action & { busy?: boolean };
  problem?: string | null;
  children: ReactNode;
}

function Dashes({ step, steps }: { step: number; steps: number }): ReactElement {
  const { t } = useTranslation("account");
  const colors = useColors();
  return (
    <Row
      gap="xs"
      role="progressbar"
      aria-label={t("firstRun.step", { step, steps })}
      aria-valuenow={step}
      aria-valuemax={steps}
    >
      {Array.from({ length: steps }, (_, index) => (
        <View
          key={index}
          style={[styles.dash, { backgroundColor: index < step ? colors.accent : colors.hairline }]}
        />
      ))}
    </Row>
  );
}

/** A screen that asks one thing, with its button pinned above the keyboard. */
export function Question({ progress, next, problem, ...screen }: Props): ReactElement {
  return (
    <Screen
      {...screen}
      pinned={progress && <Dashes {...progress} />}
      footer={
        <>
          {!!problem && <Banner tone="bad" message={problem} />}
          <Button {...next} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ dash: { flex: 1, height: 4, borderRadius: RADIUS.round } });
