import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  EmptyState,
  ListRow,
  QueryState,
  RowGroup,
  ShowMore,
  StatusPill,
  Text,
} from "@/components";
import { useApiList } from "@/hooks/useApi";
import { ring } from "@/lib/device/links";
import { toastFailure } from "@/lib/feedback";
import { attendanceApi } from "@shared/contract/attendance";
import { ABSENCES_RUNNING } from "@shared/rules/attendance";
import type { DayRange } from "@shared/rules/calendar";
import { formatPercent } from "@shared/rules/numbers";
import { formatMobile } from "@shared/rules/people";
import { whenHeld } from "./wording";

const AT_A_TIME = 30;

export function NotTakenReport(query: DayRange & { batchId?: string }): ReactElement {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const list = useApiList(attendanceApi.notTaken, { query: { ...query, limit: AT_A_TIME } });
  return (
    <QueryState query={list}>
      {(sessions) =>
        sessions.length === 0 ? (
          <EmptyState icon="check-circle" tone="good" message={t("notTaken.empty")} />
        ) : (
          <>
            <Text variant="meta">{t("notTaken.hint")}</Text>
            <RowGroup>
              {sessions.map((session) => (
                <ListRow
                  key={session.id}
                  icon="edit-3"
                  title={session.batchName}
                  meta={whenHeld(session)}
                  onPress={() => navigation.navigate("Register", { sessionId: session.id })}
                />
              ))}
            </RowGroup>
            <ShowMore list={list} />
          </>
        )
      }
    </QueryState>
  );
}

export function AtRiskReport(query: { batchId?: string }): ReactElement {
  const { t } = useTranslation("attendance");
  const navigation = useNavigation();
  const list = useApiList(attendanceApi.atRisk, { query });
  const [shown, setShown] = useState(AT_A_TIME);
  const more = {
    hasMore: list.items.length > shown,
    isLoadingMore: false,
    loadMore: () => setShown(shown + AT_A_TIME),
  };
  return (
    <QueryState query={list}>
      {(swimmers) =>
        swimmers.length === 0 ? (
          <EmptyState icon="check-circle" tone="good" message={t("atRisk.empty")} />
        ) : (
          <>
            <Text variant="meta">{t("atRisk.hint")}</Text>
            <RowGroup>
              {swimmers
                .slice(0, shown)
                .map(({ swimmerId, name, guardianName, guardianContact, ...rest }) => (
                  <ListRow
                    key={swimmerId}
                    leading={<Avatar name={name} photoUrl={rest.photoUrl} />}
                    title={name}
                    meta={t("atRisk.came", {
                      came: rest.present + rest.late,
                      held: rest.held,
                      guardianName,
                    })}
                    value={formatPercent(rest.pct)}
                    onPress={() => navigation.navigate("Swimmer", { swimmerId, tab: "attendance" })}
                    action={{
                      icon: "phone",
                      tone: "accent",
                      label: t("atRisk.ring", { guardianName, name }),
                      // A laptop cannot ring, so the number is shown instead.
                      onPress: () =>
                        void ring(guardianContact).catch(() =>
                          toastFailure(
                            t("atRisk.cannotRing", { mobile: formatMobile(guardianContact) }),
                          ),
                        ),
                    }}
                  >
                    {rest.absentRunning >= ABSENCES_RUNNING && (
                      <StatusPill
                        icon="alert-circle"
                        tone="bad"
                        label={t("atRisk.running", { count: rest.absentRunning })}
                      />
                    )}
                  </ListRow>
                ))}
            </RowGroup>
            <ShowMore list={more} />
          </>
        )
      }
    </QueryState>
  );
}
