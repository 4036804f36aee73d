import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Chip,
  ListRow,
  QueryState,
  Row,
  RowGroup,
  Section,
  Sheet,
  StatusPill,
  Text,
} from "@/components";
import { useApiQuery } from "@/hooks/useApi";
import type { ShownRow } from "@/lib/attendance/overlay";
import { attendanceApi, type PastMark } from "@shared/contract/attendance";
import { formatInstant } from "@shared/rules/calendar";
import { howMarked, STATUS_LOOKS, STATUSES } from "./wording";

interface Props {
  sessionId: string;
  row: ShownRow;
  /** Left out when the register cannot be marked. */
  onSet?: (status: PastMark["status"]) => void;
  onProfile: () => void;
  onSync: () => void;
  onClose: () => void;
}

function PastMarkRow({ mark }: { mark: PastMark }): ReactElement {
  const { t } = useTranslation("attendance");
  const when = formatInstant(Date.parse(mark.markedAt));
  const by = t(mark.method === "biometric" ? "history.importedBy" : "history.by", {
    name: mark.markedByName,
    when,
  });
  return (
    <ListRow
      {...STATUS_LOOKS[mark.status]}
      title={`${t(`status.${mark.status}`)} · ${howMarked(t, mark)}`}
      meta={by}
    >
      {mark.inForce && <StatusPill icon="check" tone="water" label={t("history.inForce")} />}
      {mark.undone && <StatusPill icon="rotate-ccw" label={t("status.undone")} />}
    </ListRow>
  );
}

/** With no signal, the mark on the row is newer than any history that the phone holds. */
function ledBy(mark: ShownRow["mark"], stored: PastMark[] = []): PastMark[] {
  const earlier = stored
    .filter(({ markedAt }) => markedAt !== mark?.markedAt)
    .map((past) => ({ ...past, inForce: false }));
  return mark ? [{ ...mark, inForce: true, undone: false }, ...earlier] : earlier;
}

/** One swimmer in one session: what to watch for, their mark, and who made it, how and when. */
export function MarkSheet({
  sessionId,
  row,
  onSet,
  onProfile,
  onSync,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation("attendance");
  const history = useApiQuery(attendanceApi.history, { query: { sessionId, swimmerId: row.id } });
  const behind = row.sync === "pending" || (history.error && row.mark);
  const data = behind ? { items: ledBy(row.mark, history.data?.items) } : history.data;
  return (
    <Sheet visible title={row.name} onClose={onClose}>
      {!!row.medicalNotes && (
        <Banner tone="accent" icon="heart" title={t("flags.medical")} message={row.medicalNotes} />
      )}
      {row.injuries.length > 0 && (
        <Banner tone="accent" title={t("flags.injury")} message={row.injuries.join(", ")} />
      )}
      {row.sync === "failed" && (
        <Banner
          tone="bad"
          message={t("history.refused")}
          action={{ label: t("history.seeWhy"), onPress: onSync }}
        />
      )}
      {onSet && (
        <Row wrap>
          {STATUSES.map((status) => (
            <Chip
              key={status}
              label={t(`status.${status}`)}
              icon={STATUS_LOOKS[status].icon}
              selected={row.mark?.status === status}
              onPress={() => onSet(status)}
            />
          ))}
        </Row>
      )}
      <Section
        title={t("history.title")}
        action={
          onSet && row.mark
            ? { label: t("history.clear"), onPress: () => onSet("cleared") }
            : undefined
        }
      >
        <QueryState query={{ ...history, data }}>
          {({ items }) =>
            items.length === 0 ? (
              <Text tone="neutral">{t("history.empty")}</Text>
            ) : (
              <RowGroup>
                {items.map((mark) => (
                  <PastMarkRow key={mark.id} mark={mark} />
                ))}
              </RowGroup>
            )
          }
        </QueryState>
      </Section>
      <Button variant="secondary" icon="user" label={t("history.profile")} onPress={onProfile} />
    </Sheet>
  );
}
