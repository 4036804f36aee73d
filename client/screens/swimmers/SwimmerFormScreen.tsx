import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { enrolmentsApi } from "@shared/contract/enrolments";
import { Button, Row, Screen, WhenLoaded } from "@/components";
import { confirmChange } from "@/components/schedule/confirmChange";
import { IdCardExport } from "@/components/swimmers/IdCardExport";
import { InviteCard } from "@/components/swimmers/InviteCard";
import { SwimmerForm, type SwimmerValues } from "@/components/swimmers/SwimmerForm";
import { useSwimmer } from "@/hooks/swimmers";
import { useOnlineCall, useSave } from "@/hooks/useWrite";
import { toast, toastSaved } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";
import { swimmersApi, type Swimmer } from "@shared/contract/swimmers";

function Registration(props: { batchId?: string }): ReactElement {
  const { t } = useTranslation(["swimmers", "common"]);
  const navigation = useNavigation();
  const register = useSave(swimmersApi.register);
  const [batchId, setBatchId] = useState(props.batchId);
  const [registered, setRegistered] = useState<Swimmer & { inviteCode: string }>();

  async function submit({ effectiveOn: _, ...body }: SwimmerValues): Promise<void> {
    const { record } = await register({ body, label: t("form.registering", { name: body.name }) });
    if (record) {
      setBatchId(record.batchId);
      setRegistered(record);
    } else {
      toast(t("form.queued"));
      navigation.goBack();
    }
  }

  if (!registered) return <SwimmerForm batchId={batchId} onSubmit={submit} />;
  return (
    <Screen
      title={t("form.registered")}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t("form.another")}
            onPress={() => setRegistered(undefined)}
          />
          <Button grow label={t("common:done")} onPress={navigation.goBack} />
        </Row>
      }
    >
      <InviteCard name={registered.name} code={registered.inviteCode} />
      <IdCardExport swimmer={registered} />
    </Screen>
  );
}

function Editing(props: { swimmer: Swimmer }): ReactElement {
  const { t } = useTranslation(["swimmers", "common"]);
  const navigation = useNavigation();
  const update = useSave(swimmersApi.update);
  const preview = useOnlineCall(enrolmentsApi.preview);
  const [swimmer] = useState(props.swimmer);

  // Only what was changed here is sent, so that a colleague's edit to another field stands.
  async function submit({
    guardianConsent: _,
    effectiveOn,
    ...values
  }: SwimmerValues): Promise<void> {
    const changed = Object.fromEntries(
      Object.entries(values).filter(([key, value]) => value !== swimmer[key as keyof Swimmer]),
    );
    const moving = "batchId" in changed;
    const move = {
      swimmerIds: [swimmer.id],
      fromBatchId: swimmer.batchId,
      toBatchId: values.batchId,
      effectiveOn,
    };
    if (moving && !(await confirmChange(preview.mutateAsync({ body: move })))) return;
    const body = moving ? { ...changed, effectiveOn } : changed;
    const label = t("form.editing", { name: swimmer.name });
    toastSaved(await update({ id: swimmer.id, body, label }), t("common:saved"));
    navigation.goBack();
  }

  return <SwimmerForm swimmer={swimmer} onSubmit={submit} />;
}

function Edit({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("swimmers");
  return (
    <WhenLoaded title={t("form.editTitle")} query={useSwimmer(swimmerId)}>
      {(swimmer) => <Editing swimmer={swimmer} />}
    </WhenLoaded>
  );
}

export default function SwimmerFormScreen({ route }: ScreenProps<"SwimmerForm">): ReactElement {
  const { swimmerId, batchId } = route.params ?? {};
  return swimmerId ? <Edit swimmerId={swimmerId} /> : <Registration batchId={batchId} />;
}
