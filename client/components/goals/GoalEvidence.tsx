import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { GoalPage, GoalPoint } from "@shared/contract/goals";
import { formatDay, formatMonth, mondayOf, monthOf } from "@shared/rules/calendar";
import { formatFigure } from "@shared/rules/goalTerms";
import { Card, ListRow, RowGroup, Section, StatusPill, Text, TrendChart } from "@/components";
import { fastestEachDay } from "./ResultsTrend";

const RECENT_POINTS = 8;

/** Why the goal stands where it does: the chart, the results that counted and those that did not. */
export function GoalEvidence({ goal }: { goal: GoalPage }): ReactElement {
  const { t } = useTranslation("goals");
  const { metric, points, nearMisses } = goal;
  const figure = (value: number): string => formatFigure(metric, value);
  const decisive = points.find(
    ({ date, value }) => date === goal.currentOn && value === goal.current,
  );
  const listed = points
    .filter((point, index) => point === decisive || index >= points.length - RECENT_POINTS)
    .reverse();

  function source({ date, swim }: GoalPoint): { title: string; meta?: string } {
    if (swim) return { title: swim.meet ?? t("trial.title"), meta: formatDay(date) };
    if (metric === "weight") return { title: formatMonth(monthOf(date)) };
    if (metric === "attendancePct") return { title: t("page.upTo", { date: formatDay(date) }) };
    return { title: t("page.weekOf", { date: formatDay(mondayOf(date)) }) };
  }

  const pace = [
    { day: goal.startsOn, value: metric === "attendancePct" ? goal.target : goal.baseline },
    { day: goal.deadline, value: goal.target },
  ];
  const results = fastestEachDay(points.map(({ date, value }) => ({ date, timeMs: value })));
  return (
    <>
      <Card>
        <TrendChart
          label={t("page.chart")}
          formatValue={figure}
          ceiling={metric === "attendancePct" ? 100 : undefined}
          series={[
            {
              label: t(metric === "attendancePct" ? "field.target" : "page.pace"),
              tone: "accent",
              dashed: true,
              points: pace,
            },
            { label: t("page.results"), tone: "water", points: results },
          ]}
        />
      </Card>
      <Section title={t("page.counted")}>
        {listed.length === 0 ? (
          <Card>
            <Text tone="neutral">{t(`page.awaiting.${metric}`)}</Text>
          </Card>
        ) : (
          <RowGroup>
            {listed.map((point) => (
              <ListRow
                key={point.swim?.id ?? point.date}
                {...source(point)}
                value={figure(point.value)}
              >
                {point === decisive && (
                  <StatusPill icon="check" tone="water" label={t("page.decisive")} />
                )}
              </ListRow>
            ))}
          </RowGroup>
        )}
      </Section>
      {nearMisses.length > 0 && (
        <Section title={t("page.notCounted")}>
          <RowGroup>
            {nearMisses.map((miss) => (
              <ListRow key={miss.swim?.id} {...source(miss)} value={figure(miss.value)}>
                <StatusPill icon="info" label={t(`page.reason.${miss.reason}`)} />
              </ListRow>
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
