import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

// Feedback is optional: a device without a vibration motor may reject the call.
function ignoreError(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreError);
}

export function playImpactHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError);
}
