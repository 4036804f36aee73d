import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type Enrolment,
  enrolmentChange,
  type EnrolmentChange,
  enrolmentsApi,
} from "@shared/contract/enrolments";
import { formatDayMonth } from "@shared/rules/calendar";
import {
  ActionSheet,
  Avatar,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  Section,
} from "@/components";
import { DateField, FormSheet, SelectField, useZodForm } from "@/components/form";
import { SwimmerField } from "@/components/swimmers/SwimmerPicker";
import { useApiList } from "@/hooks/useApi";
import { useOnlineCall, useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { toastSaved } from "@/lib/feedback";
import { confirmChange } from "./confirmChange";
import { BatchField } from "./fields";

const CHANGES = { add: "user-plus", move: "corner-up-right", remove: "user-minus" } as const;
type Kind = keyof typeof CHANGES;

interface SheetProps {
  kind: Kind;
  batchId: string;
  enrolled: Enrolment[];
  onClose: () => void;
}

const moveForm = enrolmentChange.safeExtend({
  toBatchId: enrolmentChange.shape.toBatchId.unwrap(),
});

function EnrolmentSheet({ kind, batchId, enrolled, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation("schedule");
  const save = useSave(enrolmentsApi.change);
  const preview = useOnlineCall(enrolmentsApi.preview);
  const form = useZodForm<EnrolmentChange, EnrolmentChange>(
    kind === "move" ? moveForm : enrolmentChange,
    {
      swimmerIds: [],
      effectiveOn: useToday(),
      ...(kind === "add" ? { toBatchId: batchId } : { fromBatchId: batchId }),
    },
  );
  const { control } = form;
  const staying = enrolled.filter(({ to }) => to === null);
  const options = staying
    .filter(({ main }) => kind === "move" || !main)
    .map(({ swimmerId, swimmerName }) => ({ value: swimmerId, label: swimmerName }));
  const swimmers = {
    control,
    name: "swimmerIds",
    label: t("batch.swimmers"),
    multiple: true,
  } as const;

  async function submit(body: EnrolmentChange): Promise<void> {
    if (body.toBatchId && !(await confirmChange(preview.mutateAsync({ body })))) return;
    const label = t(`enrol.${kind}Done`, { count: body.swimmerIds.length });
    toastSaved(await save({ body, label }), label);
    onClose();
  }

  return (
    <FormSheet title={t(`enrol.${kind}`)} form={form} onSubmit={submit} onClose={onClose}>
      {kind === "add" ? (
        <SwimmerField {...swimmers} exclude={staying.map(({ swimmerId }) => swimmerId)} />
      ) : (
        <SelectField {...swimmers} options={options} emptyMessage={t("enrol.nobody")} />
      )}
      {kind === "move" && (
        <BatchField control={control} name="toBatchId" label={t("enrol.to")} exclude={batchId} />
      )}
      <DateField
        control={control}
        name="effectiveOn"
        label={t("field.effectiveOn")}
        hint={t("enrol.history")}
      />
    </FormSheet>
  );
}

export function BatchSwimmers({ batchId }: { batchId: string }): ReactElement {
  const { t } = useTranslation("schedule");
  const navigation = useNavigation();
  const today = useToday();
  const list = useApiList(enrolmentsApi.list, { query: { batchId } }, { all: true });
  const [choosing, setChoosing] = useState(false);
  const [kind, setKind] = useState<Kind>();
  const register = {
    label: t("enrol.register"),
    onPress: () => navigation.navigate("SwimmerForm", { batchId }),
  };
  const metaOf = ({ main, from, to }: Enrolment): string =>
    [
      !main && t("enrol.second"),
      from > today && t("enrol.joins", { date: formatDayMonth(from) }),
      to && t("enrol.until", { date: formatDayMonth(to) }),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <Section
      title={t("batch.swimmers")}
      action={{ label: t("enrol.manage"), onPress: () => setChoosing(true) }}
    >
      <QueryState query={list}>
        {(enrolled) =>
          enrolled.length === 0 ? (
            <EmptyState icon="users" message={t("enrol.empty")} action={register} />
          ) : (
            <RowGroup>
              {enrolled.map((row) => (
                <ListRow
                  key={row.id}
                  title={row.swimmerName}
                  meta={metaOf(row)}
                  leading={<Avatar name={row.swimmerName} />}
                  onPress={() => navigation.navigate("Swimmer", { swimmerId: row.swimmerId })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      <ActionSheet
        visible={choosing}
        title={t("batch.swimmers")}
        onClose={() => setChoosing(false)}
        actions={[
          { ...register, icon: "edit-3" },
          ...(Object.keys(CHANGES) as Kind[]).map((change) => ({
            label: t(`enrol.${change}`),
            hint: t(`enrol.${change}Hint`),
            icon: CHANGES[change],
            onPress: () => setKind(change),
          })),
        ]}
      />
      {kind && (
        <EnrolmentSheet
          {...{ kind, batchId }}
          enrolled={list.items}
          onClose={() => setKind(undefined)}
        />
      )}
    </Section>
  );
}
