import * as Haptics from "expo-haptics";

// A device without a motor rejects, which changes nothing.
const ignore = () => undefined;

export const haptics = {
  tap: () => void Haptics.selectionAsync().catch(ignore),
  saved: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  refused: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
