import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { newTrial, type Trial, trialsApi } from "@shared/contract/trials";
import { WhenLoaded } from "@/components";
import { FormScreen, upToToday, useZodForm } from "@/components/form";
import { useCelebration } from "@/components/goals/Celebration";
import { USUAL_EVENT } from "@/components/goals/RacePicker";
import { DeleteResult, ResultFields } from "@/components/goals/ResultFields";
import { SwimmerField } from "@/components/swimmers/SwimmerPicker";
import { useTrial } from "@/hooks/results";
import { useSwimmer } from "@/hooks/swimmers";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import { confirmTime } from "@/lib/goals/confirmTime";
import { milestonesOf } from "@/lib/goals/milestones";
import { resultLabel } from "@/lib/goals/wording";
import type { ScreenProps } from "@/navigation/routes";

type Props = ScreenProps<"TrialForm">;
const trialForm = upToToday(newTrial.required({ course: true }));

function TrialForm({ route, navigation, trial }: Props & { trial?: Trial }): ReactElement {
  const { t } = useTranslation("goals");
  const today = useToday();
  const { swimmerId, event = USUAL_EVENT, course } = route.params ?? {};
  const form = useZodForm(trialForm, trial ?? { swimmerId, event, course, date: today });
  const swimmer = useSwimmer(swimmerId ?? "").data;
  const create = useSave(trialsApi.create);
  const update = useSave(trialsApi.update);
  const remove = useSave(trialsApi.remove);
  const { celebrate, dialog } = useCelebration();
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(trial ? "trial.edit" : "trial.new")}
        subtitle={trial?.swimmerName ?? swimmer?.name}
        form={form}
        actions={trial && <DeleteResult remove={(label) => remove({ id: trial.id, label })} />}
        onSubmit={async (body) => {
          if (!(await confirmTime(body))) return;
          const label = resultLabel("trial", body);
          if (trial) {
            toastSaved(await update({ id: trial.id, body, label }), t("trial.saved"));
          } else {
            const added = await create({ body, label });
            toastSaved(added, t("trial.saved"));
            if (added.record) await celebrate(milestonesOf(added.record, today));
          }
          navigation.goBack();
        }}
      >
        {!trial && !swimmerId && (
          <SwimmerField control={form.control} name="swimmerId" label={t("field.swimmer")} />
        )}
        <ResultFields />
        {dialog}
      </FormScreen>
    </FormProvider>
  );
}

export default function TrialFormScreen(props: Props): ReactElement {
  const { t } = useTranslation("goals");
  const trialId = props.route.params?.trialId;
  const query = useTrial(trialId, props.route.params?.swimmerId);
  if (!trialId) return <TrialForm {...props} />;
  return (
    <WhenLoaded title={t("trial.edit")} query={query}>
      {(trial) => <TrialForm key={JSON.stringify(trial)} {...props} trial={trial} />}
    </WhenLoaded>
  );
}
