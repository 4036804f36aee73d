import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "./Button";
import { Row } from "./Stack";
import { Text } from "./Text";

interface Props {
  label: string;
  onStep: (by: -1 | 1) => void;
  /** There is no later period to step to. */
  atEnd?: boolean;
  previousLabel?: string;
  nextLabel?: string;
}

export function PeriodStepper(props: Props): ReactElement {
  const { t } = useTranslation();
  const { label, onStep, atEnd, previousLabel = t("previous"), nextLabel = t("next") } = props;
  return (
    <Row>
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <Text variant="cardTitle" align="center" aria-live="polite" grow>
        {label}
      </Text>
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
