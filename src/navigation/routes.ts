import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StationId } from '@/models/identifiers';
import type { EndpointKind } from '@/models/trip';

export type TabName = 'Map' | 'Route' | 'Nearby' | 'Search' | 'Info';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  StationDetail: { stationId: StationId };
  StationSheet: { stationId: StationId };
  /** The chosen station becomes a trip endpoint, or is pinned on the map. */
  StationPicker: { purpose: EndpointKind | 'map' };
  LineDetail: { shortName: string };
  Fares: undefined;
  Intervals: undefined;
  About: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends RootStackParamList {}
  }
}
