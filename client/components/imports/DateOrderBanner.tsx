import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { DateOrder, OrderVerdict } from "@shared/formats/dates";
import { Banner } from "@/components";

interface Props {
  dates: OrderVerdict;
  /** One date as written and as understood. */
  example?: { written: string; readAs: string };
  otherFitsBetter?: boolean;
  onChange: (order: DateOrder) => void;
}

/** Says how the dates were read, and offers the other order when the file allows it. */
export function DateOrderBanner({
  dates,
  example,
  otherFitsBetter,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation("imports");
  if (!dates.open && !example) return null;
  const other = dates.order === "dmy" ? "mdy" : "dmy";
  const sentences = [
    example && t("dates.example", example),
    dates.open && t(`dates.order.${dates.order}`),
    otherFitsBetter && t("dates.otherFitsBetter"),
  ];
  return (
    <Banner
      icon="calendar"
      tone={otherFitsBetter ? "accent" : "water"}
      message={sentences.filter(Boolean).join(" ")}
      action={
        dates.open
          ? { label: t(`dates.switchTo.${other}`), onPress: () => onChange(other) }
          : undefined
      }
    />
  );
}
