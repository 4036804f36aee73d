import { Children, type ReactElement, type ReactNode } from "react";
import { Row, Stack } from "../Stack";

/** Fields side by side, in equal widths. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => field && <Stack grow>{field}</Stack>)}
    </Row>
  );
}
