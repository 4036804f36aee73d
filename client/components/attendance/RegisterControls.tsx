import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, IconButton, Row, SearchBar, Stack } from "@/components";
import type { Marker } from "@/lib/attendance/marker";
import { toast, toastFailure } from "@/lib/feedback";
import { haptics } from "@/lib/haptics";

/** Gives a gesture its haptic, and says so when the mark could not be stored. */
export function perform(marking: Promise<void>): void {
  haptics.tap();
  marking.catch(toastFailure);
}

export type Tool = "scan" | "guest";

interface ToolsProps {
  sessionId: string;
  search: string;
  locked: boolean;
  onSearch: (text: string) => void;
  onTool: (tool: Tool) => void;
}

// These are memoised, since Paper's controls are slow to draw and a tap changes none of them.
export const RegisterTools = memo(function RegisterTools(props: ToolsProps): ReactElement {
  const { sessionId, search, locked, onSearch, onTool } = props;
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const openPlan = (): void => navigation.navigate("Deck", { sessionId }, { pop: true });
  return (
    <Row gap="none">
      <Stack grow>
        <SearchBar label={t("register.search")} value={search} onChange={onSearch} />
      </Stack>
      <IconButton
        icon="camera"
        label={t("scan.title")}
        disabled={locked}
        onPress={() => onTool("scan")}
      />
      <IconButton
        icon="user-plus"
        label={t("register.addGuest")}
        disabled={locked}
        onPress={() => onTool("guest")}
      />
      <IconButton icon="clipboard" label={t("register.plan")} onPress={openPlan} />
    </Row>
  );
});

interface FooterProps {
  marker: Marker;
  canUndo: boolean;
  hasGaps: boolean;
}

export const RegisterFooter = memo(function RegisterFooter(props: FooterProps): ReactElement {
  const { marker, canUndo, hasGaps } = props;
  const { t } = useTranslation("attendance");
  return (
    <Row>
      <IconButton
        icon="rotate-ccw"
        label={t("register.undo")}
        disabled={!canUndo}
        onPress={() => marker.undo().then((undone) => undone && toast(undone), toastFailure)}
      />
      <Button
        grow
        variant="secondary"
        tone="bad"
        label={t("register.restAbsent")}
        disabled={!hasGaps}
        onPress={() => perform(marker.markRest("absent"))}
      />
      <Button
        grow
        label={t("register.restPresent")}
        disabled={!hasGaps}
        onPress={() => perform(marker.markRest("present"))}
      />
    </Row>
  );
});
