import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends each new `message` to the screen reader, unless it is null or its screen is not focused.
 * Replaces a live region, which iOS lacks.
 */
export function useAnnouncement(message: string | null): void {
  // The error screens render outside the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (message !== null && isFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
