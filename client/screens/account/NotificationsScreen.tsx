import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, ListRow, ListScreen, Row, StatusPill, Text } from "@/components";
import { useNotifications } from "@/hooks/notifications";
import { useEnqueue } from "@/hooks/useWrite";
import { toastFailure } from "@/lib/feedback";
import { useMember } from "@/lib/session";
import type { ScreenProps } from "@/navigation/routes";
import { type AppNotification, notificationsApi } from "@shared/contract/notifications";
import { formatInstant } from "@shared/rules/calendar";

const ICONS = {
  schedule: "calendar",
  goal: "target",
  invoice: "credit-card",
  attendance: "check-square",
} as const;

export default function NotificationsScreen({
  navigation,
}: ScreenProps<"Notifications">): ReactElement {
  const { t } = useTranslation("account");
  const { swimmerId } = useMember();
  const list = useNotifications();
  const enqueue = useEnqueue(notificationsApi.markRead);
  const newestUnread = list.items.find((item) => !item.read);

  const markRead = ({ at }: AppNotification): Promise<void> =>
    enqueue({ body: { upTo: at }, label: t("notifications.markAll") }).catch(toastFailure);

  function open(item: AppNotification): void {
    if (!item.read) void markRead(item);
    const { topic, topicId } = item;
    if (topic === "goal" && topicId) navigation.navigate("Goal", { goalId: topicId });
    else if (swimmerId && topic !== "schedule") {
      navigation.navigate("Swimmer", {
        swimmerId,
        tab: topic === "invoice" ? "fees" : "attendance",
      });
    } else if (topic === "attendance" && item.topicId) {
      navigation.navigate("Register", { sessionId: item.topicId });
    } else if (topic === "invoice") navigation.navigate("Invoices");
    else if (swimmerId)
      navigation.popTo("Tabs", { screen: "Training", params: { view: "sessions" } });
    else navigation.popTo("Tabs", { screen: "Schedule" });
  }

  return (
    <ListScreen
      title={t("notifications.title")}
      actions={
        newestUnread && (
          <Button
            variant="text"
            label={t("notifications.markAll")}
            onPress={() => markRead(newestUnread)}
          />
        )
      }
      query={list}
      items={list.items}
      keyOf={(item) => item.id}
      empty={{ icon: "bell", message: t("notifications.empty") }}
      renderItem={(item) => (
        <ListRow
          icon={item.topic ? ICONS[item.topic] : "bell"}
          tone={item.read ? "neutral" : "accent"}
          title={item.title}
          onPress={item.topic ? () => open(item) : undefined}
        >
          <Text variant="meta" tone="text">
            {item.body}
          </Text>
          <Row wrap>
            <Text variant="meta">{formatInstant(Date.parse(item.at))}</Text>
            {!item.read && (
              <StatusPill icon="bell" tone="accent" label={t("notifications.unread")} />
            )}
          </Row>
        </ListRow>
      )}
    />
  );
}
