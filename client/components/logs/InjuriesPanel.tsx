import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDay } from "@shared/rules/calendar";
import { ListRow, Row, StatusPill, Text } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useInjuries } from "@/hooks/logs";
import { dotted } from "@/lib/logs/wording";
import { useMember } from "@/lib/session";
import { LogSection } from "./LogSection";

const LOOKS = {
  active: { icon: "alert-triangle", tone: "bad" },
  recovering: { icon: "trending-up", tone: "late" },
  cleared: { icon: "check", tone: "good" },
} as const;

export default function InjuriesPanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("logs");
  const navigation = useNavigation();
  const staff = useMember().role !== "swimmer";
  return (
    <LogSection
      title={t("views.injuries")}
      list={useInjuries(swimmerId)}
      icon="shield"
      prompt={t("injury.empty")}
      add={{
        label: t("injury.new"),
        onPress: () => navigation.navigate("InjuryForm", { swimmerId }),
      }}
    >
      {({ id, bodyPart, date, severity, status, notes, enteredBySwimmer, sync }) => (
        <ListRow
          key={id}
          title={bodyPart}
          meta={dotted(
            t(`injury.severities.${severity}`),
            formatDay(date),
            staff === enteredBySwimmer && t(staff ? "injury.bySwimmer" : "injury.byStaff"),
          )}
          onPress={
            staff || enteredBySwimmer
              ? () => navigation.navigate("InjuryForm", { swimmerId, recordId: id })
              : undefined
          }
        >
          {!!notes && <Text>{notes}</Text>}
          <Row wrap>
            <StatusPill {...LOOKS[status]} label={t(`injury.statuses.${status}`)} />
            <SyncPill sync={sync} />
          </Row>
        </ListRow>
      )}
    </LogSection>
  );
}
