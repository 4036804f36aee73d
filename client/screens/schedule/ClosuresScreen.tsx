import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Closure, closuresApi } from "@shared/contract/closures";
import { formatDay } from "@shared/rules/calendar";
import { ListRow, ListScreen } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useBatchNames } from "@/hooks/batches";
import { useClosures } from "@/hooks/closures";
import { useSave } from "@/hooks/useWrite";
import { confirm, toastFailure, toastSaved } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";

export default function ClosuresScreen({ navigation }: ScreenProps<"Closures">): ReactElement {
  const { t } = useTranslation(["schedule", "home"]);
  const list = useClosures();
  const names = useBatchNames();
  const save = useSave(closuresApi.remove);
  const create = { label: t("closures.new"), onPress: () => navigation.navigate("ClosureForm") };

  async function remove({ id, reason }: Closure): Promise<void> {
    const question = {
      title: t("closures.remove", { reason }),
      message: t("closures.removeMessage"),
      confirmLabel: t("closures.confirmRemove"),
    };
    if (!(await confirm(question))) return;
    const label = t("closures.removed", { reason });
    toastSaved(await save({ id, label }), label);
  }

  function metaOf({ from, to, batchIds }: Closure): string {
    const dates = [...new Set([from, to])].map(formatDay).join(" – ");
    const batches = batchIds.map((id) => names.get(id) ?? t("batches.archived")).join(", ");
    return `${dates}\n${batches || t("home:allBatches")}`;
  }

  return (
    <ListScreen
      title={t("closures.title")}
      subtitle={t("closures.hint")}
      add={[create]}
      query={list}
      items={list.data}
      keyOf={({ id }) => id}
      empty={{ icon: "slash", message: t("closures.empty"), action: create }}
      renderItem={(closure) => (
        <ListRow
          icon="slash"
          tone="bad"
          title={closure.reason}
          meta={metaOf(closure)}
          action={{
            icon: "trash-2",
            label: t("closures.remove", { reason: closure.reason }),
            onPress: () => void remove(closure).catch(toastFailure),
          }}
        >
          {closure.sync && <SyncPill sync={closure.sync} />}
        </ListRow>
      )}
    />
  );
}
