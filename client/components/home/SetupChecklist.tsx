import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow, RowGroup, Section, StatusPill } from "@/components";
import { useBatchNames } from "@/hooks/batches";
import { useApiList } from "@/hooks/useApi";
import { useMember } from "@/lib/session";
import { membersApi } from "@shared/contract/members";

/** The first steps, shown until the academy has a swimmer. */
export function SetupChecklist(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const admin = useMember().role === "admin";
  const hasBatch = useBatchNames().size > 0;
  const hasCoach = useApiList(membersApi.list, {}, { all: true }).items.length > 1;
  const done = <StatusPill icon="check" tone="good" label={t("setup.done")} />;
  return (
    <Section title={t("setup.title")}>
      <RowGroup>
        <ListRow
          icon="layers"
          title={t("setup.batch")}
          meta={t("setup.batchHint")}
          trailing={hasBatch && done}
          onPress={() => navigation.navigate("BatchForm")}
        />
        <ListRow
          icon="user-plus"
          title={t("setup.swimmers")}
          meta={t("setup.swimmersHint")}
          onPress={() => navigation.navigate("SwimmerForm")}
        />
        {admin && (
          <ListRow
            icon="mail"
            title={t("setup.coach")}
            meta={t("setup.coachHint")}
            trailing={hasCoach && done}
            onPress={() => navigation.navigate("Coaches")}
          />
        )}
      </RowGroup>
    </Section>
  );
}
