import { Children, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Row, Stack } from "../Stack";

const LARGE_TEXT = 1.15;

/** Fields side by side in equal widths, or one under the other in large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  if (useWindowDimensions().fontScale > LARGE_TEXT) return <Stack gap="lg">{children}</Stack>;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => field && <Stack grow>{field}</Stack>)}
    </Row>
  );
}
