import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Divider } from "react-native-paper";
import { RADIUS, SHADOW, SPACE, type Tone } from "@/constants";
import { useColors } from "@/hooks/useColors";
import { sharedStyle } from "./sharedStyle";
import { Row, Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CardProps {
  title?: string;
  meta?: string;
  /** Beside the title: a pill, a figure or an icon. */
  trailing?: ReactNode;
  edge?: Tone;
  tint?: Tone;
  /** A card that can be pressed must hold no other button. */
  onPress?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card(props: CardProps): ReactElement {
  const { title, meta, trailing, edge, tint, onPress, children, testID } = props;
  const colors = useColors();
  const style = [
    styles.card,
    sharedStyle({
      backgroundColor: tint ? colors.tint[tint] : colors.card,
      borderColor: colors.hairline,
    }),
    props.style,
  ];
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={style} testID={testID} {...(onPress && { onPress: () => onPress() })}>
      {edge && <View style={[styles.edge, { backgroundColor: colors[edge] }]} />}
      {title !== undefined && (
        <Row align="flex-start">
          <Stack gap="xs" grow>
            <Text variant="cardTitle">{title}</Text>
            {!!meta && <Text variant="meta">{meta}</Text>}
          </Stack>
          {trailing}
        </Row>
      )}
      {children}
    </Frame>
  );
}

/** Rows in one card, with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: SHADOW.card,
    overflow: "hidden",
  },
  edge: { position: "absolute", left: 0, top: 0, bottom: 0, width: 3 },
  group: { padding: 0, gap: 0 },
});
