import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { day } from "@shared/contract/fields";
import {
  type Day,
  eachDay,
  formatWeekday,
  monthOf,
  monthRange,
  weekRange,
} from "@shared/rules/calendar";
import { groupBy, type SessionState, stateOf } from "@shared/rules/schedule";
import {
  Button,
  Card,
  DayGrid,
  EmptyState,
  FilterChips,
  IconButton,
  MonthCalendar,
  QueryState,
  Row,
  Screen,
  Segmented,
  Stack,
} from "@/components";
import { WeekStepper } from "@/components/plans/WeekStepper";
import { SessionsByDay } from "@/components/schedule/SessionCard";
import { WaitingChanges } from "@/components/schedule/WaitingChanges";
import { STATE_LOOKS } from "@/components/schedule/wording";
import { SPACE } from "@/constants";
import { useBatches } from "@/hooks/batches";
import { useSessions } from "@/hooks/sessions";
import { useToday } from "@/lib/clock";
import { useMember } from "@/lib/session";
import type { TabProps } from "@/navigation/routes";
import { useAddActions } from "@/navigation/useLinks";

const MINE = "mine";
const STATES = Object.keys(STATE_LOOKS) as SessionState[];

export default function ScheduleScreen({ route, navigation }: TabProps<"Schedule">): ReactElement {
  const { t } = useTranslation(["schedule", "home"]);
  const today = useToday();
  const { uid } = useMember();
  const [view, setView] = useState<"week" | "month">("week");
  const { date: linked = "", batchId: filter } = route.params ?? {};
  const date = day.safeParse(linked).data ?? today;
  const select = (chosen: Day): void => navigation.setParams({ date: chosen });

  const batches = useBatches();
  const range = view === "week" ? weekRange(date) : monthRange(monthOf(date));
  const list = useSessions(range);
  // A session that an edit dropped is kept, but matters only while it holds a plan.
  const sessions = list.items
    .filter(({ cancelledBy, hasPlan }) => cancelledBy !== "edit" || hasPlan)
    .filter(({ batchId, coachUid }) =>
      filter === MINE ? coachUid === uid : !filter || batchId === filter,
    );
  const byDay = groupBy(sessions, (session) => session.date);
  const shown =
    view === "week" ? sessions.filter((session) => session.date >= date) : (byDay.get(date) ?? []);
  const days = {
    today,
    selected: date,
    onSelect: select,
    legend: STATES.map((state) => ({ label: t(`state.${state}`), tone: STATE_LOOKS[state].tone })),
    dots: (on: Day) =>
      (byDay.get(on) ?? []).map((session) => STATE_LOOKS[stateOf(session, today)].tone),
  };
  const empty =
    batches.data?.length === 0
      ? {
          message: t("batches.empty"),
          action: { label: t("batch.new"), onPress: () => navigation.navigate("BatchForm") },
        }
      : {
          message: t(`calendar.${view}Empty`, { date: formatWeekday(date) }),
          action: {
            label: t("extra.title"),
            onPress: () => navigation.navigate("ExtraSession", { date }),
          },
        };

  return (
    <Screen
      title={t("title")}
      subtitle={formatWeekday(today)}
      add={useAddActions("Schedule")}
      actions={
        <>
          <IconButton
            icon="clipboard"
            label={t("calendar.plans")}
            onPress={() => navigation.navigate("Plans", { date })}
          />
          <IconButton
            icon="layers"
            label={t("batches.title")}
            onPress={() => navigation.navigate("Batches")}
          />
        </>
      }
    >
      <Row>
        <Stack grow>
          <Segmented
            label={t("calendar.view")}
            value={view}
            onChange={setView}
            options={[
              { value: "week", label: t("calendar.week") },
              { value: "month", label: t("calendar.month") },
            ]}
          />
        </Stack>
        <Button
          small
          variant="secondary"
          label={t("calendar.today")}
          onPress={() => select(today)}
        />
      </Row>
      {batches.items.length > 0 && (
        <FilterChips
          label={t("home:batchFilter")}
          value={filter}
          onChange={(batchId) => navigation.setParams({ batchId })}
          options={[
            { value: undefined, label: t("home:allBatches") },
            { value: MINE, label: t("calendar.mine") },
            ...batches.items.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
      {view === "month" ? (
        <MonthCalendar
          {...days}
          month={monthOf(date)}
          onMonthChange={(month) =>
            select(month === monthOf(today) ? today : monthRange(month).from)
          }
        />
      ) : (
        <Card style={{ padding: SPACE.xs, gap: SPACE.xs }}>
          <WeekStepper
            day={range.from}
            onChange={(monday) => select(monday === weekRange(today).from ? today : monday)}
          />
          <DayGrid {...days} days={eachDay(range.from, range.to)} />
        </Card>
      )}
      <WaitingChanges />
      <QueryState query={list}>
        {() =>
          shown.length === 0 ? (
            <EmptyState icon="calendar" {...empty} />
          ) : (
            <SessionsByDay sessions={shown} />
          )
        }
      </QueryState>
    </Screen>
  );
}
