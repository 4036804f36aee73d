import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SIZE, SPACE } from "@/constants";
import { useInView } from "@/hooks/useInView";
import { useOnline } from "@/hooks/useOnline";
import { useWritesSoon } from "@/hooks/usePending";
import { StatusPill } from "../StatusPill";
import { Touchable } from "../Touchable";
import { SYNC_LOOKS } from "./SyncPill";

/** Counts the changes that have not reached the server, and opens their list. */
export function SyncBadge(): ReactElement | null {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const online = useOnline();
  const writes = useWritesSoon();
  // A screen out of view does not follow the outbox, so its count would be out of date.
  const inView = useInView();
  if (!inView || (writes.length === 0 && online)) return null;

  const failed = writes.filter((write) => write.state === "failed").length;
  const state = failed > 0 ? "failed" : "pending";
  return (
    <Touchable
      testID="sync-badge"
      style={styles.target}
      onPress={() => navigation.navigate("Sync")}
    >
      {writes.length === 0 ? (
        <StatusPill icon="cloud-off" label={t("sync.offline")} />
      ) : (
        <StatusPill
          {...SYNC_LOOKS[state]}
          label={t(`sync.${state}Count`, { count: failed || writes.length })}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.target, justifyContent: "center", marginRight: SPACE.sm },
});
