import * as Haptics from "expo-haptics";

const { Success, Error: Failure } = Haptics.NotificationFeedbackType;

/** A light touch for a tap, a stronger one for an outcome. */
export const haptics = {
  tap: (): void => void Haptics.selectionAsync(),
  success: (): void => void Haptics.notificationAsync(Success),
  failure: (): void => void Haptics.notificationAsync(Failure),
};
