import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Alert, Linking } from 'react-native';
import type { Feedback } from '@/services/Feedback';

export const phoneFeedback: Feedback = {
  confirm: ({ title, message, confirm, cancel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirm, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  tick: () => void notificationAsync(NotificationFeedbackType.Success),
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  openSystemSettings: () => void Linking.openSettings(),
};
