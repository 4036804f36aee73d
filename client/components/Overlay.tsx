import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACE } from "@/constants";
import { useColors } from "@/hooks/useColors";

interface Props {
  title: string;
  onClose: () => void;
  placement: "bottom" | "center";
  children: ReactNode;
  /** Drawn over the whole window, outside the card. */
  above?: ReactNode;
}

/** Tells the overlay beneath that it is covered, so that screen readers keep to the top one. */
const CoverBeneath = createContext<((covered: boolean) => void) | null>(null);

/** A card over the dimmed screen: the frame of sheets and dialogs. */
export function Overlay({ title, onClose, placement, children, above }: Props): ReactElement {
  const colors = useColors();
  const [covered, setCovered] = useState(false);
  const coverBeneath = useContext(CoverBeneath);
  useEffect(() => {
    coverBeneath?.(true);
    return () => coverBeneath?.(false);
  }, [coverBeneath]);
  return (
    <CoverBeneath value={setCovered}>
      <Modal
        transparent
        statusBarTranslucent
        aria-hidden={covered}
        aria-label={title}
        onRequestClose={onClose}
      >
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { backgroundColor: colors.scrim }]}
        >
          <View style={[styles.stage, placement === "bottom" ? styles.low : styles.middle]}>
            <View style={[styles.card, styles[placement], { backgroundColor: colors.card }]}>
              {children}
            </View>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
          </View>
          {above}
        </KeyboardAvoidingView>
      </Modal>
    </CoverBeneath>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  stage: { flex: 1, alignItems: "center" },
  low: { justifyContent: "flex-end" },
  middle: { justifyContent: "center", padding: SPACE.xl },
  outside: { position: "absolute", inset: 0 },
  card: { width: "100%", maxHeight: "90%", zIndex: 1 },
  bottom: {
    maxWidth: SIZE.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  center: { maxWidth: SIZE.dialog, borderRadius: RADIUS.sheet },
});
