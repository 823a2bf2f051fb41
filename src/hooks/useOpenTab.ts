import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TabName } from '@/navigation/routes';

/** Returns a function that closes every screen above the tabs and selects the tab `tabName`. */
export function useOpenTab(): (tabName: TabName) => void {
  const navigation = useNavigation();
  return useCallback(
    (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true }),
    [navigation],
  );
}
