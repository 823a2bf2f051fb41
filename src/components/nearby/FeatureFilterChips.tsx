import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { FEATURE_ICONS } from '@/components/station/featureIcons';
import { SPACING } from '@/constants/theme';
import type { StationFeature } from '@/models/station';
import { playSelectionHaptic } from '@/utils/haptics';

const FILTER_FEATURES: readonly StationFeature[] = [
  'step_free',
  'lift',
  'escalator',
  'ticket_machine',
  'toilets',
  'parking',
];

interface FeatureFilterChipsProps {
  selectedFeatures: readonly StationFeature[];
  onChange(features: StationFeature[]): void;
}

export function FeatureFilterChips({
  selectedFeatures,
  onChange,
}: FeatureFilterChipsProps): ReactNode {
  const { t } = useTranslation();

  function toggleFeature(feature: StationFeature): void {
    playSelectionHaptic();
    onChange(
      selectedFeatures.includes(feature)
        ? selectedFeatures.filter((selected) => selected !== feature)
        : [...selectedFeatures, feature],
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {FILTER_FEATURES.map((feature) => (
        <Chip
          key={feature}
          label={t(`station.features.${feature}`)}
          icon={FEATURE_ICONS[feature]}
          isSelected={selectedFeatures.includes(feature)}
          onPress={() => toggleFeature(feature)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
