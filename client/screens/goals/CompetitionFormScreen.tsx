import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  type Competition,
  competitionsApi,
  medal,
  meetLevel,
  newCompetition,
} from "@shared/contract/competitions";
import { Banner, WhenLoaded } from "@/components";
import {
  ChoiceField,
  FormScreen,
  NumberField,
  TextField,
  upToToday,
  useZodForm,
} from "@/components/form";
import { useCelebration } from "@/components/goals/Celebration";
import { USUAL_EVENT } from "@/components/goals/RacePicker";
import { DeleteResult, ResultFields } from "@/components/goals/ResultFields";
import { SwimmerField } from "@/components/swimmers/SwimmerPicker";
import { useCompetition } from "@/hooks/results";
import { useSwimmer } from "@/hooks/swimmers";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import { confirmTime } from "@/lib/goals/confirmTime";
import { milestonesOf } from "@/lib/goals/milestones";
import { resultLabel } from "@/lib/goals/wording";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

type Props = ScreenProps<"CompetitionForm">;
const competitionForm = upToToday(newCompetition.required({ course: true }));

function CompetitionForm({
  route,
  navigation,
  race,
}: Props & { race?: Competition }): ReactElement {
  const { t } = useTranslation("goals");
  const today = useToday();
  const ownId = useMember().swimmerId;
  const swimmerId = ownId ?? route.params?.swimmerId;
  const swimmer = useSwimmer(swimmerId ?? "").data;
  const form = useZodForm(
    competitionForm,
    race ?? { swimmerId, event: USUAL_EVENT, date: today, medal: "none" },
  );
  const { control } = form;
  const create = useSave(competitionsApi.create);
  const update = useSave(competitionsApi.update);
  const remove = useSave(competitionsApi.remove);
  const { celebrate, dialog } = useCelebration();
  const levels = meetLevel.options.map((value) => ({ value, label: t(`level.${value}`) }));
  const medals = medal.options.map((value) => ({ value, label: t(`medal.${value}`) }));
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t(race ? "competition.edit" : "competition.new")}
        subtitle={race?.swimmerName ?? (ownId ? undefined : swimmer?.name)}
        form={form}
        actions={race && <DeleteResult remove={(label) => remove({ id: race.id, label })} />}
        onSubmit={async (body) => {
          if (!(await confirmTime(body))) return;
          const label = resultLabel("competition", body);
          if (race) {
            toastSaved(await update({ id: race.id, body, label }), t("competition.saved"));
          } else {
            const added = await create({ body, label });
            toastSaved(added, t("competition.saved"));
            if (added.record) await celebrate(milestonesOf(added.record, today));
          }
          navigation.goBack();
        }}
      >
        {!!ownId && <Banner message={t("competition.ownHint")} />}
        {!race && !swimmerId && (
          <SwimmerField control={control} name="swimmerId" label={t("field.swimmer")} />
        )}
        <TextField control={control} name="meet" label={t("field.meet")} />
        <ChoiceField control={control} name="level" label={t("field.level")} options={levels} />
        <ResultFields />
        <NumberField control={control} name="rank" label={t("field.rank")} optional />
        <ChoiceField control={control} name="medal" label={t("field.medal")} options={medals} />
        <TextField
          control={control}
          name="feedback"
          label={t("field.feedback")}
          optional
          multiline
        />
        {dialog}
      </FormScreen>
    </FormProvider>
  );
}

export default function CompetitionFormScreen(props: Props): ReactElement {
  const { t } = useTranslation("goals");
  const competitionId = props.route.params?.competitionId;
  const query = useCompetition(competitionId, props.route.params?.swimmerId);
  if (!competitionId) return <CompetitionForm {...props} />;
  return (
    <WhenLoaded title={t("competition.edit")} query={query}>
      {(race) => <CompetitionForm key={JSON.stringify(race)} {...props} race={race} />}
    </WhenLoaded>
  );
}
