import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useTripStore } from '@/contexts/storesContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { TripOption, TripOptionKind } from '@/models/trip';
import { describeRoute } from '@/services/itinerary/describeRoute';

import { RouteLineSequence } from './RouteLineSequence';

interface RouteAlternativesProps {
  options: TripOption[];
  selectedOption: TripOption;
}

/** A route of any kind may also depend on unconfirmed works having ended. */
function getLabelKinds({ kind, unconfirmedClosures }: TripOption): TripOptionKind[] {
  return kind !== 'if_reopened' && unconfirmedClosures.length > 0 ? [kind, 'if_reopened'] : [kind];
}

/** Itinerary cards that select which route the timeline and the map show. */
export function RouteAlternatives({ options, selectedOption }: RouteAlternativesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const network = useNetwork();
  const selectOption = useTripStore((state) => state.selectOption);
  return (
    <View role="radiogroup" aria-label={t('route.options.label')} style={styles.row}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        const labels = getLabelKinds(option).map((kind) => t(`route.options.${kind}`));
        const { duration, transfers } = describeRoute(network, option.route, t);
        return (
          <AppPressable
            key={option.kind}
            role="radio"
            aria-checked={isSelected}
            aria-label={[...labels, duration, transfers].join(', ')}
            onPress={() => selectOption(option.kind)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <View>
              <AppText variant="caption" colour={isSelected ? 'accent' : 'textSecondary'}>
                {labels.join('\n')}
              </AppText>
              <AppText variant="bodyStrong">{duration}</AppText>
            </View>
            <RouteLineSequence route={option.route} />
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    borderWidth: 2,
    borderColor: colours.surface,
    backgroundColor: colours.surface,
  },
  selectedCard: { borderColor: colours.accent },
}));
