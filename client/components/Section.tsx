import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants";
import { Button, type Action } from "./Button";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";

interface LabelProps {
  title: string;
  action?: Action;
}

export function SectionLabel({ title, action }: LabelProps): ReactElement {
  return (
    <Row style={styles.label}>
      <Text variant="section" role="heading" aria-level={2} grow>
        {title}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </Row>
  );
}

export function Section({
  children,
  ...label
}: LabelProps & { children: ReactNode }): ReactElement {
  return (
    <Stack>
      <SectionLabel {...label} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACE.sm },
  // The button keeps its full target without making the label's line taller.
  action: { marginVertical: -SPACE.md, marginRight: -SPACE.sm },
});
