import type { ReactElement } from "react";
import { useColors } from "@/hooks/useColors";
import { Card } from "../Card";
import type { IconName } from "../Icon";
import { ListRow } from "../ListRow";
import { Stack } from "../Stack";

interface Props<Value extends string> {
  label: string;
  options: { value: Value; icon: IconName; title: string; meta: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { accent, hairline } = useColors();
  return (
    <Stack role="radiogroup" aria-label={label}>
      {options.map(({ value: option, ...row }) => (
        <Card
          key={option}
          style={{ paddingHorizontal: 0, borderColor: option === value ? accent : hairline }}
        >
          <ListRow
            {...row}
            choice={{ role: "radio", checked: option === value }}
            onPress={() => onChange(option)}
          />
        </Card>
      ))}
    </Stack>
  );
}
