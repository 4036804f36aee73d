import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { activitiesApi, watchImport } from "@shared/contract/activities";
import { day } from "@shared/contract/fields";
import type { Columns } from "@shared/formats/columns";
import { groupRejects } from "@shared/formats/problems";
import type { WatchFile } from "@shared/formats/watch";
import { swimKey } from "@shared/rules/activity";
import { Banner, Button, Segmented } from "@/components";
import { DateField, toggled, useSubmit, useZodForm } from "@/components/form";
import { DateOrderBanner } from "@/components/imports/DateOrderBanner";
import { ImportFlowScreen } from "@/components/imports/ImportFlowScreen";
import { fileLayout } from "@/components/imports/layout";
import { RejectedRows } from "@/components/imports/RejectedRows";
import { ReviewCounts } from "@/components/imports/ReviewCounts";
import { type ReadingChoices, useImportFlow } from "@/components/imports/useImportFlow";
import { SameDaySwims, SwimsFound } from "@/components/logs/WatchReview";
import { useActivities } from "@/hooks/logs";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { newId } from "@/lib/device/ids";
import { toastSaved } from "@/lib/feedback";
import { recallColumns, rememberColumns } from "@/lib/logs/watchColumns";
import type { ScreenProps } from "@/navigation/routes";

const UNITS = ["m", "yd"] as const;
const COLUMNS = { needed: ["distance", "duration"], optional: ["date", "lap", "strokes"] } as const;
const dateForm = z.object({ date: day });

type Choices = ReadingChoices & { unit?: (typeof UNITS)[number] };

export default function WatchSyncScreen({
  route,
  navigation,
}: ScreenProps<"WatchSync">): ReactElement {
  const { swimmerId } = route.params;
  const { t } = useTranslation("logs");
  const today = useToday();
  const form = useZodForm(dateForm, { date: today });
  const flow = useImportFlow<Choices, WatchFile & { columns: Columns; layout: string }>(
    async (file, choices) => {
      const readers = await import("@/components/imports/readers");
      const table = readers.openWatchFile(await file.bytes());
      const layout = readers.layoutKey(table);
      const columns =
        choices.columns ?? (await recallColumns(layout)) ?? readers.findWatchColumns(table);
      // A half-typed date from an earlier file must not block one that brings its own.
      if (columns.date !== undefined) form.reset();
      return { ...readers.readWatchFile(table, { ...choices, columns }), columns, layout };
    },
  );
  const { review } = flow;
  const typedDate = day.safeParse(useWatch({ control: form.control, name: "date" })).data ?? today;
  const dateTyped = review?.workouts[0]?.date === null;
  const found = (review?.workouts ?? []).map(({ date, laps }) => ({
    date: date ?? typedDate,
    laps,
  }));
  const past = found.filter(({ date }) => date <= today);

  const range = { from: past[0]?.date ?? today, to: past.at(-1)?.date ?? today };
  const logged = useActivities(swimmerId, range).items.filter(
    ({ kind, sync }) => kind === "swim" && sync !== "failed",
  );
  const saved = new Set(logged.map((swim) => swimKey(swim, dateTyped)));
  const swims = past.filter((swim) => !saved.has(swimKey(swim, dateTyped)));
  const sameDay = logged.filter(({ date }) => swims.some((swim) => swim.date === date));
  const lapCount = swims.reduce((sum, { laps }) => sum + laps.length, 0);
  const [replacing, setReplacing] = useState<string[]>([]);

  const body = {
    swimmerId,
    dateTyped,
    swims: swims.map((swim) => ({
      ...swim,
      replaces: sameDay
        .filter(({ id, date }) => date === swim.date && replacing.includes(id))
        .map(({ id }) => id),
    })),
  };
  const refusal = swims.length > 0 && watchImport.safeParse(body).error?.issues[0]?.message;
  const save = useSave(activitiesApi.importWatch);
  const { submit, busy, problem } = useSubmit({
    form,
    async onSubmit() {
      if (review && flow.choices.columns) await rememberColumns(review.layout, review.columns);
      const outcome = await save({
        body: { ...body, swims: body.swims.map((swim) => ({ ...swim, id: newId() })) },
        label: t("watch.label", { count: swims.length }),
      });
      const count = outcome.record?.added.flatMap(({ laps }) => laps).length;
      toastSaved(outcome, count ? t("watch.saved", { count }) : t("watch.nothingNew"));
      navigation.goBack();
    },
  });
  const obstacle = refusal || problem;

  return (
    <ImportFlowScreen
      title={t("watch.title")}
      icon="watch"
      prompt={t("watch.prompt")}
      flow={flow}
      layout={fileLayout("watch", COLUMNS, (role) => t(`watch.columns.${role}`))}
      footer={
        <>
          {!!obstacle && <Banner tone="bad" message={obstacle} />}
          <Button
            icon="check"
            label={t("watch.save", { count: lapCount })}
            disabled={lapCount === 0 || !!refusal}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      {review && (
        <>
          <ReviewCounts
            title={t("watch.preview")}
            counts={[
              { label: t("watch.lapsToSave"), count: lapCount, tone: "good" },
              { label: t("watch.rejected"), count: review.rejected.length, tone: "bad" },
              { label: t("watch.rests"), count: review.rests },
            ]}
          />
          {swims.length < past.length && (
            <Banner
              tone="water"
              message={t("watch.repeated", { count: past.length - swims.length })}
            />
          )}
          {past.length < found.length && (
            <Banner tone="bad" message={t("watch.future", { count: found.length - past.length })} />
          )}
          <DateOrderBanner
            dates={review.dates}
            onChange={(dateOrder) => flow.revise({ dateOrder })}
          />
          {dateTyped && (
            <DateField
              control={form.control}
              name="date"
              label={t("watch.date")}
              hint={t("watch.dateHint")}
              max={today}
            />
          )}
          {!review.unitStated && (
            <Segmented
              label={t("watch.unit")}
              options={UNITS.map((value) => ({ value, label: t(`watch.units.${value}`) }))}
              value={flow.choices.unit ?? "m"}
              onChange={(unit) => void flow.revise({ unit })}
            />
          )}
          <SameDaySwims
            logged={sameDay}
            replacing={replacing}
            onToggle={(id) => setReplacing(toggled(replacing, id))}
          />
          <RejectedRows groups={groupRejects(review.rejected)} />
          <SwimsFound swims={swims} />
        </>
      )}
    </ImportFlowScreen>
  );
}
