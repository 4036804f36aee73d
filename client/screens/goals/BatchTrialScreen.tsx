import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { trialsApi } from "@shared/contract/trials";
import { formatDay } from "@shared/rules/calendar";
import { fillSwimTime, formatEvent, parseSwimTime } from "@shared/rules/swimTimes";
import {
  Button,
  IconButton,
  ProgressBar,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Text,
} from "@/components";

import { BatchChips, NoSwimmersYet, useUsualBatchId } from "@/components/goals/BatchChoice";
import { useCelebration } from "@/components/goals/Celebration";
import { NumberPad } from "@/components/goals/NumberPad";
import { USUAL_EVENT } from "@/components/goals/RacePicker";
import { TrialRow } from "@/components/goals/TrialRow";
import { TrialSetupSheet } from "@/components/goals/TrialSetupSheet";
import { SPACE } from "@/constants";
import { useAcademyCourse, useBestTimes } from "@/hooks/results";
import { useAllSwimmers, useSwimmerList } from "@/hooks/swimmers";
import { useBusyPress } from "@/hooks/useBusyPress";
import { useSave } from "@/hooks/useWrite";
import { useToday } from "@/lib/clock";
import { newId } from "@/lib/device/ids";
import { toastFailure, toastSaved } from "@/lib/feedback";
import { confirmTime } from "@/lib/goals/confirmTime";
import { goalMilestone } from "@/lib/goals/milestones";
import { useTrialDraft, type TrialDraft } from "@/lib/goals/trialDraft";
import { raceName } from "@/lib/goals/wording";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";

export default function BatchTrialScreen({
  route,
  navigation,
}: ScreenProps<"BatchTrial">): ReactElement {
  const { t } = useTranslation(["goals", "common"]);
  const today = useToday();
  const [draft, setDraft] = useTrialDraft(useMember().uid);
  const academyCourse = useAcademyCourse();
  const usualBatchId = useUsualBatchId();

  const { event = USUAL_EVENT, course = academyCourse, date = today, digits = {} } = draft;
  const batchId = draft.batchId ?? route.params?.batchId ?? usualBatchId;
  const change = (part: TrialDraft): void => setDraft({ ...draft, ...part });

  const enrolled = useSwimmerList(true, batchId);
  const inBatch = new Set(enrolled.items.map(({ id }) => id));
  // A swimmer who has a time stays listed when the coach turns to another batch.
  const roster = useAllSwimmers().filter(({ id }) => inBatch.has(id) || digits[id]);
  const bests = useBestTimes({ batchId, event, course }).items;
  const [activeId, turnTo] = useState<string>();
  const [settingUp, setSettingUp] = useState(false);
  const active = roster.find(({ id }) => id === activeId);
  const entered = roster.filter(({ id }) => digits[id]);
  const timeOf = (swimmerId: string): number | null => parseSwimTime(digits[swimmerId] ?? "");

  const list = useRef<ScrollView>(null);
  const listHeight = useRef(0);
  const place = roster.findIndex(({ id }) => id === activeId);
  useEffect(() => {
    if (place >= 0)
      list.current?.scrollTo({ y: ((place - 1) * listHeight.current) / roster.length });
  }, [place, roster.length]);

  const create = useSave(trialsApi.createMany);
  const { celebrate, dialog } = useCelebration();
  async function save(): Promise<void> {
    if (!course) return setSettingUp(true);
    const unreadable = entered.find(({ id }) => timeOf(id) === null);
    if (unreadable) {
      turnTo(unreadable.id);
      return toastFailure(t("batchTrial.checkTime", { name: unreadable.name }));
    }
    const times = entered.map(({ id }) => ({
      id: newId(),
      swimmerId: id,
      timeMs: timeOf(id) ?? 0,
    }));
    for (const { swimmerId, timeMs } of times) {
      if (!(await confirmTime({ event, timeMs }))) return turnTo(swimmerId);
    }
    const label = t("batchTrial.label", { event: formatEvent(event), count: times.length });
    const saved = await create({ body: { event, course, date, times }, label });
    setDraft({ ...draft, digits: {} });
    toastSaved(saved, t("batchTrial.saved", { count: times.length }));
    const achieved = saved.record?.items.flatMap(({ achievedGoals }) => achievedGoals) ?? [];
    await celebrate(achieved.map((goal) => goalMilestone(goal, today)));
    navigation.goBack();
  }
  const saving = useBusyPress(save);

  const footer = active ? (
    <>
      <Row>
        <Text variant="cardTitle" numberOfLines={1} grow>
          {active.name}
        </Text>
        <Text variant="figure" tone="water" aria-live="polite">
          {fillSwimTime(digits[active.id] ?? "")}
        </Text>
        <IconButton
          icon="chevron-down"
          label={t("batchTrial.hidePad")}
          onPress={() => turnTo(undefined)}
        />
      </Row>
      <NumberPad
        digits={digits[active.id] ?? ""}
        onChange={(typed) => change({ batchId, date, digits: { ...digits, [active.id]: typed } })}
        onNext={() => turnTo(roster[place + 1]?.id)}
      />
    </>
  ) : (
    <Button
      label={t("batchTrial.save", { count: entered.length })}
      disabled={entered.length === 0}
      {...saving}
    />
  );

  return (
    <Screen
      compact
      scroll={false}
      title={raceName({ event, course })}
      subtitle={t("batchTrial.timed", {
        date: formatDay(date),
        done: entered.length,
        all: roster.length,
      })}
      actions={
        <Button variant="text" label={t("batchTrial.change")} onPress={() => setSettingUp(true)} />
      }
      pinned={
        <>
          <ProgressBar
            label={t("batchTrial.title")}
            percent={(entered.length * 100) / roster.length}
          />
          {!active && <BatchChips value={batchId} onChange={(next) => change({ batchId: next })} />}
        </>
      }
      footer={roster.length > 0 && footer}
    >
      {roster.length === 0 ? (
        <QueryState query={enrolled}>{() => <NoSwimmersYet batchId={batchId} />}</QueryState>
      ) : (
        <ScrollView
          ref={list}
          style={styles.list}
          onContentSizeChange={(_, height) => (listHeight.current = height)}
        >
          <RowGroup>
            {roster.map((swimmer) => (
              <TrialRow
                key={swimmer.id}
                swimmer={swimmer}
                event={event}
                digits={digits[swimmer.id] ?? ""}
                bestMs={bests.find(({ swimmerId }) => swimmerId === swimmer.id)?.timeMs}
                active={swimmer === active}
                onChoose={turnTo}
              />
            ))}
          </RowGroup>
        </ScrollView>
      )}
      {settingUp && (
        <TrialSetupSheet
          setup={{ event, course, date }}
          onChange={change}
          onClose={() => setSettingUp(false)}
        />
      )}
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { marginBottom: -SPACE.lg } });
