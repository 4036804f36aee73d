import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type FeeAssignment, feeAssignmentsApi } from "@shared/contract/fees";
import { formatDay } from "@shared/rules/calendar";
import { Card, EmptyState, ListRow, QueryState, RowGroup, Section, ShowMore } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useFeeAssignments } from "@/hooks/fees";
import { usePendingWrites } from "@/hooks/usePending";
import { useSave } from "@/hooks/useWrite";
import { onceConfirmed } from "@/lib/feedback";
import { priceOf } from "@/lib/fees/wording";
import { useMember } from "@/lib/session";
import { AssignSheet } from "./AssignSheet";

function AssignmentRow(props: { assignment: FeeAssignment; ofSwimmer: boolean }): ReactElement {
  const { assignment, ofSwimmer } = props;
  const { t } = useTranslation("fees");
  const admin = useMember().role === "admin";
  const end = useSave(feeAssignmentsApi.end);
  const { id, swimmerName: name, planName: plan, nextInvoiceOn } = assignment;
  const label = t("assign.end", { name, plan });
  const question = {
    title: t("assign.endTitle", { name, plan }),
    message: t("assign.endMessage"),
    confirmLabel: t("assign.endConfirm"),
  };
  const next = nextInvoiceOn && t("assign.next", { date: formatDay(nextInvoiceOn) });
  const takeOff = (): void => void onceConfirmed(question, () => end({ id, label }));
  return (
    <ListRow
      title={ofSwimmer ? plan : name}
      meta={[ofSwimmer && priceOf(assignment), next].filter(Boolean).join(" · ")}
      action={admin ? { icon: "x", label, onPress: takeOff } : undefined}
    />
  );
}

/** One swimmer's plans, or one plan's swimmers. */
export function Assignments(whose: { swimmerId?: string; feePlanId?: string }): ReactElement {
  const { t } = useTranslation("fees");
  const { swimmerId, feePlanId } = whose;
  const list = useFeeAssignments(whose);
  const waiting = usePendingWrites(feeAssignmentsApi.createMany).filter(({ body }) =>
    swimmerId ? body.swimmerIds.includes(swimmerId) : body.feePlanId === feePlanId,
  );
  const [assigning, setAssigning] = useState(false);
  const add =
    useMember().role === "admin"
      ? { label: t(swimmerId ? "assign.title" : "assign.add"), onPress: () => setAssigning(true) }
      : undefined;
  const empty = list.data?.length === 0 && waiting.length === 0;
  return (
    <Section
      title={t(swimmerId ? "plans.title" : "assign.swimmers")}
      action={empty ? undefined : add}
    >
      {empty ? (
        <Card>
          <EmptyState
            icon="tag"
            message={t(swimmerId ? "assign.none" : "assign.empty")}
            action={add}
          />
        </Card>
      ) : (
        <QueryState query={waiting.length > 0 ? { ...list, data: list.items } : list}>
          {(assignments) => (
            <RowGroup>
              {waiting.map(({ id, label, state }) => (
                <ListRow key={id} title={label}>
                  <SyncPill sync={state === "failed" ? state : "pending"} />
                </ListRow>
              ))}
              {assignments.map((one) => (
                <AssignmentRow key={one.id} assignment={one} ofSwimmer={!!swimmerId} />
              ))}
            </RowGroup>
          )}
        </QueryState>
      )}
      <ShowMore list={list} />
      {assigning && <AssignSheet {...whose} onClose={() => setAssigning(false)} />}
    </Section>
  );
}
