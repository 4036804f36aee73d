import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, DetailRow, ListRow, RowGroup, Section } from "@/components";
import { useSwimmer } from "@/hooks/swimmers";
import { useSave } from "@/hooks/useWrite";
import { ring } from "@/lib/device/links";
import { confirm, toastFailure, toastSaved } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import { swimmersApi, type Swimmer } from "@shared/contract/swimmers";
import { dayOf, formatDay } from "@shared/rules/calendar";
import { formatMobile } from "@shared/rules/people";

function StaffActions({ swimmer }: { swimmer: Swimmer }): ReactElement {
  const { t } = useTranslation("swimmers");
  const navigation = useNavigation();
  const admin = useMember().role === "admin";
  const update = useSave(swimmersApi.update);
  const { id, name, active, guardianName, guardianContact } = swimmer;

  async function switchActive(): Promise<void> {
    const label = t(active ? "profile.deactivateName" : "profile.reactivateName", { name });
    const question = {
      title: label,
      message: t("profile.deactivateMessage"),
      confirmLabel: t("profile.deactivateConfirm"),
      destructive: true,
    };
    if (active && !(await confirm(question))) return;
    const saved = await update({ id, body: { active: !active }, label });
    toastSaved(saved, t(active ? "profile.deactivated" : "profile.reactivated", { name }));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="phone"
          title={t("profile.call", { name: guardianName })}
          meta={formatMobile(guardianContact)}
          onPress={() => void ring(guardianContact).catch(toastFailure)}
        />
        <ListRow
          icon="key"
          title={t("login.title")}
          meta={t("login.hint")}
          onPress={() => navigation.navigate("SwimmerLogin", { swimmerId: id })}
        />
      </RowGroup>
      {admin && (
        <Button
          variant="secondary"
          icon={active ? "user-x" : "user-check"}
          tone={active ? "bad" : "accent"}
          label={t(active ? "profile.deactivate" : "profile.reactivate")}
          onPress={() => void switchActive().catch(toastFailure)}
        />
      )}
    </>
  );
}

export default function DetailsPanel({ swimmerId }: { swimmerId: string }): ReactElement | null {
  const { t } = useTranslation("swimmers");
  const { role } = useMember();
  const swimmer = useSwimmer(swimmerId).data;
  if (!swimmer) return null;
  return (
    <Section title={t("profile.details")}>
      <Card>
        <DetailRow label={t("field.code")} value={swimmer.code} />
        {!!swimmer.terminalId && (
          <DetailRow label={t("field.terminalId")} value={swimmer.terminalId} />
        )}
        <DetailRow label={t("field.dob")} value={formatDay(swimmer.dob)} />
        <DetailRow label={t("field.gender")} value={t(`gender.${swimmer.gender}`)} />
        <DetailRow label={t("field.joinedOn")} value={formatDay(swimmer.joinedOn)} />
        {!!swimmer.leftOn && (
          <DetailRow label={t("field.leftOn")} value={formatDay(swimmer.leftOn)} />
        )}
        <DetailRow label={t("field.guardianName")} value={swimmer.guardianName} />
        <DetailRow
          label={t("field.guardianContact")}
          value={formatMobile(swimmer.guardianContact)}
        />
        <DetailRow
          label={t("field.consentAt")}
          value={formatDay(dayOf(Date.parse(swimmer.consentAt)))}
        />
      </Card>
      {role !== "swimmer" && <StaffActions swimmer={swimmer} />}
    </Section>
  );
}
