import * as Haptics from 'expo-haptics';

/** Feedback is optional: a device without a vibration motor must not fail the action. */
function ignoreFailure(promise) {
  promise.catch(() => {});
}

export const haptics = {
  signalSelection() {
    ignoreFailure(Haptics.selectionAsync());
  },
  signalSuccess() {
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
  },
  signalError() {
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
  },
};
