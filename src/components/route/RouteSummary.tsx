import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDescribeBothClocks } from '@/hooks/useDescribeBothClocks';
import { useLanguage } from '@/hooks/useLanguage';
import { useShowOnMap } from '@/hooks/useShowOnMap';
import type { TripOption } from '@/models/trip';
import { describeRoute } from '@/services/itinerary/describeRoute';
import { formatPrice } from '@/utils/format';

import { RouteLineSequence } from './RouteLineSequence';

export function RouteSummary({ option: { route, fare } }: { option: TripOption }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const showOnMap = useShowOnMap();
  const describeBothClocks = useDescribeBothClocks();
  const { duration, arrival, transfers } = describeRoute(useNetwork(), route, t);
  const bothClocks = describeBothClocks(route.arriveAt);
  // The arrival is left out, because it changes every minute.
  useAnnouncement(`${duration}, ${transfers}`);
  return (
    <Card testID="route-summary" style={styles.card}>
      <View accessible>
        <View style={[styles.row, styles.headline]}>
          <AppText variant="title">{duration}</AppText>
          <AppText variant="subheading">{arrival}</AppText>
        </View>
        {bothClocks !== null && (
          <AppText variant="detail" colour="textSecondary">
            {bothClocks}
          </AppText>
        )}
      </View>
      <View style={[styles.row, styles.footer]}>
        <View style={styles.details}>
          <RouteLineSequence route={route} />
          <AppText variant="detail" colour="textSecondary">
            {fare ? `${transfers} · ${formatPrice(fare.totalCents, language)}` : transfers}
          </AppText>
        </View>
        <Button
          variant="filled"
          icon="map"
          label={t('route.showOnMap')}
          onPress={() => showOnMap({ kind: 'route' })}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  headline: { alignItems: 'baseline' },
  footer: { alignItems: 'center', rowGap: SPACING.sm },
  // The details take the spare width; the button fills its row only after it wraps.
  details: { flexGrow: 100, flexShrink: 1, gap: SPACING.xs },
  button: { flexGrow: 1 },
});
