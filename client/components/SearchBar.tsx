import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useColors } from "@/hooks/useColors";
import { LIMITS } from "@shared/limits";
import { IconButton } from "./Button";
import { Input } from "./Input";

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBar({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.nameLength}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      outlineColor={useColors().hairline}
      trailing={
        !!value && (
          <IconButton
            icon="x"
            tone="neutral"
            label={t("clearSearch")}
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}
