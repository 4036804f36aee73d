import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  ListRow,
  MonthCalendar,
  QueryState,
  RowGroup,
  Section,
  StatusPill,
} from "@/components";
import type { Tone } from "@/constants";
import { useApiQuery } from "@/hooks/useApi";
import { useToday } from "@/lib/clock";
import { useMember } from "@/lib/session";
import { attendanceApi, type CalendarEntry } from "@shared/contract/attendance";
import { type Day, formatMonth, monthOf } from "@shared/rules/calendar";
import { CountTiles } from "./CountTiles";
import { STATUS_LOOKS, STATUSES, whenHeld } from "./wording";

/** Today's register may still be under way, and a parent should not be told "absent" too soon. */
const isAwaited = ({ status, date }: CalendarEntry, today: Day): boolean =>
  !status && date === today;

const toneOf = (entry: CalendarEntry, today: Day): Tone[] =>
  isAwaited(entry, today)
    ? []
    : [entry.guest ? "water" : STATUS_LOOKS[entry.status ?? "absent"].tone];

function EntryRow({ entry, today }: { entry: CalendarEntry; today: Day }): ReactElement {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const isStaff = useMember().role !== "swimmer";
  const status = entry.status ?? "absent";
  const awaited = isAwaited(entry, today);
  const note = entry.guest ? t("guest") : !entry.status && !awaited && t("status.unmarked");
  return (
    <ListRow
      title={whenHeld(entry)}
      meta={[entry.batchName, note].filter(Boolean).join(" · ")}
      trailing={
        awaited ? (
          <StatusPill {...STATUS_LOOKS.cleared} label={t("status.unmarked")} />
        ) : (
          <StatusPill {...STATUS_LOOKS[status]} label={t(`status.${status}`)} />
        )
      }
      onPress={isStaff ? () => navigation.navigate("Register", { sessionId: entry.id }) : undefined}
    />
  );
}

export default function AttendancePanel({ swimmerId }: { swimmerId: string }): ReactElement {
  const { t } = useTranslation("attendance");
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [day, setDay] = useState<Day>();
  const calendar = useApiQuery(attendanceApi.calendar, { query: { swimmerId, month } });
  const on = (date: Day): CalendarEntry[] =>
    calendar.data?.sessions.filter((entry) => entry.date === date) ?? [];
  const legend = [
    ...STATUSES.map((status) => ({
      label: t(`status.${status}`),
      tone: STATUS_LOOKS[status].tone,
    })),
    { label: t("guest"), tone: "water" as const },
  ];
  return (
    <>
      <MonthCalendar
        month={month}
        today={today}
        selected={day}
        legend={legend}
        dots={(date) => on(date).flatMap((entry) => toneOf(entry, today))}
        onSelect={(date) => setDay(date === day || on(date).length === 0 ? undefined : date)}
        onMonthChange={(next) => {
          setMonth(next);
          setDay(undefined);
        }}
      />
      <QueryState query={calendar}>
        {({ summary, sessions }) =>
          sessions.length === 0 ? (
            <EmptyState
              icon="check-square"
              message={t("panel.empty", { month: formatMonth(month) })}
            />
          ) : (
            <>
              {!day && <CountTiles summary={summary} />}
              <Section title={t("panel.sessions")}>
                <RowGroup>
                  {(day ? on(day) : sessions).map((entry) => (
                    <EntryRow key={entry.id} entry={entry} today={today} />
                  ))}
                </RowGroup>
              </Section>
            </>
          )
        }
      </QueryState>
    </>
  );
}
