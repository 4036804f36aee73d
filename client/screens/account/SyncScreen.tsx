import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, ListScreen, Row, Text } from "@/components";
import { SyncPill } from "@/components/sync/SyncPill";
import { useBusyPress } from "@/hooks/useBusyPress";
import { useOnline } from "@/hooks/useOnline";
import { useWrites } from "@/hooks/usePending";
import { describeFailure } from "@/lib/api/failure";
import { confirm, toastFailure } from "@/lib/feedback";
import { blockedWrites, type Write } from "@/lib/outbox/write";
import { useWorkspace } from "@/lib/session";
import { formatInstant } from "@shared/rules/calendar";

function WriteCard({ write, blocker }: { write: Write; blocker?: Write }): ReactElement {
  const { t } = useTranslation("account");
  const { outbox } = useWorkspace();
  const { id, label, failure } = write;

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t("sync.discardTitle"),
      message: t("sync.discardMessage", { label }),
      confirmLabel: t("sync.discard"),
      destructive: true,
    });
    if (sure) await outbox.discard([id]);
  }

  return (
    <Card title={label} meta={formatInstant(write.queuedAt)} edge={failure && "bad"}>
      {failure && <Text tone="bad">{describeFailure(failure)}</Text>}
      {blocker && <Text tone="neutral">{t("sync.waitsFor", { label: blocker.label })}</Text>}
      <Row wrap justify="space-between">
        <SyncPill sync={failure ? "failed" : "pending"} />
        <Row>
          <Button
            variant="text"
            tone="bad"
            label={t("sync.discard")}
            aria-label={`${t("sync.discard")}: ${label}`}
            onPress={() => discard().catch(toastFailure)}
          />
          {failure && (
            <Button
              small
              variant="secondary"
              label={t("sync.retry")}
              aria-label={`${t("sync.retry")}: ${label}`}
              onPress={() => outbox.retry([id]).catch(toastFailure)}
            />
          )}
        </Row>
      </Row>
    </Card>
  );
}

export default function SyncScreen(): ReactElement {
  const { t } = useTranslation("account");
  const { outbox } = useWorkspace();
  const online = useOnline();
  const writes = useWrites();
  const blockers = useMemo(() => blockedWrites(writes), [writes]);
  const failed = writes.filter((write) => write.state === "failed");

  const sending = useBusyPress(async () => {
    await outbox.retry(failed.map(({ id }) => id));
    if (outbox.all().some((write) => write.state !== "sent")) toastFailure(t("sync.someLeft"));
  });

  return (
    <ListScreen
      title={t("sync.title")}
      subtitle={t("sync.subtitle")}
      header={
        !online && (
          <Banner icon="cloud-off" title={t("failure.offline")} message={t("sync.offlineHint")} />
        )
      }
      layout="cards"
      items={[...failed, ...writes.filter((write) => write.state === "pending")]}
      keyOf={(write) => write.id}
      renderItem={(write) => <WriteCard write={write} blocker={blockers.get(write.id)} />}
      empty={{ icon: "check-circle", tone: "good", message: t("sync.empty") }}
      footer={
        writes.length > 0 && (
          <Button
            icon="refresh-cw"
            label={t(failed.length > 0 ? "sync.retryAll" : "sync.now")}
            disabled={!online}
            {...sending}
          />
        )
      }
    />
  );
}
