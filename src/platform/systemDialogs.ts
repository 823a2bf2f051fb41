import { Alert, Share } from 'react-native';

import type { ConfirmationRequest } from './appServices';

export function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      // On Android, the back button and a press outside the dialog call only `onDismiss`.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}
