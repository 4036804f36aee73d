import { type AppNotification, notificationsApi } from "@shared/contract/notifications";
import { type ApiList, useApiList } from "./useApi";
import { usePendingWrites } from "./usePending";

/** Newest first, counting as read those that this device has marked and not yet sent. */
export function useNotifications(): ApiList<AppNotification> {
  const list = useApiList(notificationsApi.list, {});
  const marks = usePendingWrites(notificationsApi.markRead, list.readAt);
  const readUpTo = Math.max(0, ...marks.map(({ body }) => Date.parse(body.upTo)));
  const items = list.items.map((item) =>
    Date.parse(item.at) <= readUpTo ? { ...item, read: true } : item,
  );
  return { ...list, items, data: list.data && items };
}

export const useUnreadCount = (): number =>
  useNotifications().items.filter((item) => !item.read).length;
