import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import { AboutScreen } from '@/screens/AboutScreen';
import { FaresScreen } from '@/screens/FaresScreen';
import { IntervalsScreen } from '@/screens/IntervalsScreen';
import { LineDetailScreen } from '@/screens/LineDetailScreen';
import { StationDetailScreen } from '@/screens/StationDetailScreen';
import { StationPickerScreen } from '@/screens/StationPickerScreen';
import { StationSheetScreen } from '@/screens/StationSheetScreen';

import { getNavigationTheme } from './navigationTheme';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer theme={getNavigationTheme(useTheme())}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenLayout={renderScreenLayout}>
          <Stack.Screen name="StationDetail" component={StationDetailScreen} />
          <Stack.Screen name="StationPicker" component={StationPickerScreen} />
          <Stack.Screen name="LineDetail" component={LineDetailScreen} />
          <Stack.Screen name="Fares" component={FaresScreen} />
          <Stack.Screen name="Intervals" component={IntervalsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="StationSheet"
            component={StationSheetScreen}
            options={{ presentation: 'transparentModal', animation: 'none' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
