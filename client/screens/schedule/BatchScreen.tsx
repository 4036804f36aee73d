import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Batch, batchesApi } from "@shared/contract/batches";
import { formatDay } from "@shared/rules/calendar";
import { periodOn } from "@shared/rules/schedule";
import {
  Banner,
  Button,
  Card,
  DetailRow,
  IconButton,
  ListRow,
  QueryState,
  RowGroup,
  Screen,
  Section,
} from "@/components";
import { BatchSwimmers } from "@/components/schedule/BatchSwimmers";
import { PlacesBar } from "@/components/schedule/PlacesBar";
import { WaitingChanges } from "@/components/schedule/WaitingChanges";
import { hoursOf, weekdaysOf } from "@/components/schedule/wording";
import { useBatch } from "@/hooks/batches";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { confirm, toastFailure, toastSaved } from "@/lib/feedback";
import type { ScreenProps } from "@/navigation/routes";

/** The slots in force, then each change that is still to come. */
function Timetable({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation("schedule");
  const today = useToday();
  const { timetable, coachUid, moreSlots } = batch;
  const periods =
    timetable.length > 1
      ? timetable.slice(timetable.indexOf(periodOn(timetable, today)))
      : [{ from: today, coachUid, slots: [batch, ...moreSlots] }];
  return (
    <>
      {periods.map(({ from, slots }, index) => (
        <Section
          key={from}
          title={index === 0 ? t("batch.timetable") : t("batch.from", { date: formatDay(from) })}
        >
          <RowGroup>
            {slots.map((slot, place) => (
              <ListRow
                key={place}
                icon="clock"
                tone="water"
                title={hoursOf(slot)}
                meta={weekdaysOf(slot)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

function BatchDetails({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation("schedule");
  const navigation = useNavigation();
  const save = useSave(batchesApi.update);
  const { id, name } = batch;

  async function setArchived(archived: boolean): Promise<void> {
    const question = {
      title: t("batch.archiveTitle", { name }),
      message: t("batch.archiveMessage"),
      confirmLabel: t("batch.archive"),
      destructive: true,
    };
    if (archived && !(await confirm(question))) return;
    const label = t(archived ? "batch.archivedDone" : "batch.reopened", { name });
    toastSaved(await save({ id, body: { archived }, label }), label);
  }
  const toggle = (): void => void setArchived(!batch.archived).catch(toastFailure);

  return (
    <>
      <WaitingChanges />
      {batch.archived && (
        <Banner
          message={t("batch.isArchived")}
          action={{ label: t("batch.reopen"), onPress: toggle }}
        />
      )}
      <Card>
        <PlacesBar batch={batch} />
        <DetailRow label={t("field.startsOn")} value={formatDay(batch.startsOn)} />
        {!!batch.endsOn && <DetailRow label={t("field.endsOn")} value={formatDay(batch.endsOn)} />}
      </Card>
      <Timetable batch={batch} />
      {!batch.archived && (
        <Button
          variant="secondary"
          icon="calendar"
          label={t("batch.calendar")}
          onPress={() =>
            navigation.navigate(
              "Tabs",
              { screen: "Schedule", params: { batchId: id } },
              { pop: true },
            )
          }
        />
      )}
      <BatchSwimmers batchId={id} />
      {!batch.archived && (
        <Button
          variant="text"
          tone="bad"
          icon="archive"
          label={t("batch.archive")}
          onPress={toggle}
        />
      )}
    </>
  );
}

export default function BatchScreen({ route, navigation }: ScreenProps<"Batch">): ReactElement {
  const { t } = useTranslation("schedule");
  const { batchId } = route.params;
  const query = useBatch(batchId);
  return (
    <Screen
      title={query.data?.name ?? t("field.batch")}
      subtitle={query.data?.coachName}
      actions={
        query.data && (
          <IconButton
            icon="edit-2"
            label={t("batch.edit")}
            onPress={() => navigation.navigate("BatchForm", { batchId })}
          />
        )
      }
    >
      <QueryState query={query}>{(batch) => <BatchDetails batch={batch} />}</QueryState>
    </Screen>
  );
}
