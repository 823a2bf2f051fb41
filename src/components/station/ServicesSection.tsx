import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListSection } from '@/components/common/ListSection';
import { SPACING } from '@/constants/theme';
import { type Station, STATION_FEATURES } from '@/models/station';

import { FEATURE_ICONS } from './featureIcons';

/** Window width, at font scale 1, from which the longest word of a label fits half of the card. */
const MIN_TWO_COLUMN_WIDTH = 320;

export function ServicesSection({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? '50%' : '100%';
  const features = STATION_FEATURES.filter((feature) => station.features.includes(feature));
  if (features.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('station.services')}>
      <View style={styles.grid}>
        {features.map((feature) => (
          <View key={feature} style={[styles.cell, { width: cellWidth }]}>
            <Icon name={FEATURE_ICONS[feature]} colour="accent" />
            <AppText variant="detail" style={styles.label}>
              {t(
                feature === 'toilets'
                  ? 'station.toiletsInInterchange'
                  : `station.features.${feature}`,
              )}
            </AppText>
          </View>
        ))}
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  cell: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
});
