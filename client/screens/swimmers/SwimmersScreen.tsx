import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Button, ListRow, ListScreen, SearchBar } from "@/components";
import { BatchFilter } from "@/components/schedule/BatchFilter";
import { SyncPill } from "@/components/sync/SyncPill";
import { useSwimmerList } from "@/hooks/swimmers";
import { useToday } from "@/lib/clock";
import type { TabProps } from "@/navigation/routes";
import { useAddActions } from "@/navigation/useLinks";
import { ageOn } from "@shared/rules/calendar";
import { foldName } from "@shared/rules/people";

export default function SwimmersScreen({ route, navigation }: TabProps<"Swimmers">): ReactElement {
  const { t } = useTranslation("swimmers");
  const today = useToday();
  const batchId = route.params?.batchId;
  const [active, setActive] = useState(true);
  const [search, setSearch] = useState("");
  const list = useSwimmerList(active, batchId);
  const wanted = foldName(search);
  const matches = list.items.filter(
    ({ name, code }) => foldName(name).includes(wanted) || code.startsWith(wanted),
  );
  const register = {
    label: t("register"),
    onPress: () => navigation.navigate("SwimmerForm", { batchId }),
  };

  return (
    <ListScreen
      title={t("list.title")}
      subtitle={
        list.data && t(active ? "list.active" : "list.inactive", { count: list.items.length })
      }
      actions={
        <Button
          variant="text"
          label={t(active ? "inactive" : "list.back")}
          aria-label={t(active ? "list.showInactive" : "list.showActive")}
          onPress={() => setActive(!active)}
        />
      }
      add={useAddActions("Swimmers")}
      header={
        <>
          <SearchBar label={t("list.search")} value={search} onChange={setSearch} />
          <BatchFilter value={batchId} onChange={(id) => navigation.setParams({ batchId: id })} />
        </>
      }
      query={list}
      items={matches}
      keyOf={({ id }) => id}
      renderItem={({ id, name, photoUrl, batchName, code, dob, sync }) => (
        <ListRow
          title={name}
          meta={
            code
              ? [code, t("age", { count: ageOn(dob, today) }), batchName].join(" · ")
              : t("list.codeComing")
          }
          leading={<Avatar name={name} photoUrl={photoUrl} />}
          onPress={code ? () => navigation.navigate("Swimmer", { swimmerId: id }) : undefined}
        >
          {sync && <SyncPill sync={sync} />}
        </ListRow>
      )}
      empty={
        wanted
          ? { icon: "search", message: t("list.noMatches", { search }) }
          : active
            ? { icon: "users", message: t("list.empty"), action: register }
            : { icon: "archive", message: t("list.emptyInactive") }
      }
    />
  );
}
