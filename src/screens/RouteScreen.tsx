import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { TabHeader } from '@/components/common/TabHeader';
import { EndpointFields } from '@/components/route/EndpointFields';
import { RecentTrips } from '@/components/route/RecentTrips';
import { ShareRouteButton } from '@/components/route/ShareRouteButton';
import { TripConstraintChips } from '@/components/route/TripConstraintChips';
import { TripPlanView } from '@/components/route/TripPlanView';
import { SPACING } from '@/constants/theme';
import { useTripStore } from '@/contexts/storesContext';
import { useTripPlan } from '@/hooks/useTripPlan';

export function RouteScreen(): ReactNode {
  const { t } = useTranslation();
  const { plan, selectedOption, warnings } = useTripPlan();
  const endpoints = useTripStore((state) => state.endpoints);
  const excludedLineIds = useTripStore((state) => state.excludedLineIds);
  const startTrip = useTripStore((state) => state.startTrip);
  const setDepartAt = useTripStore((state) => state.setDepartAt);
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [endpoints, excludedLineIds]);

  function clearTrip(): void {
    startTrip({});
    setDepartAt(null);
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Route')}>
        {selectedOption && <ShareRouteButton route={selectedOption.route} warnings={warnings} />}
        {(endpoints.origin !== null || endpoints.destination !== null) && (
          <IconButton
            icon="close"
            label={t('route.clear')}
            background="surface"
            onPress={clearTrip}
          />
        )}
      </TabHeader>
      <ScreenScrollView
        testID="route-content"
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
      >
        <EndpointFields />
        <TripConstraintChips />
        {plan ? <TripPlanView plan={plan} selectedOption={selectedOption} /> : <RecentTrips />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
