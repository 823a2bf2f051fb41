import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { Icon } from '@/components/common/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { MapText } from './MapText';

const CREDIT_SEPARATOR = ' · ';

/** Shows the first credit of `attribution`, and all of them after a press. */
export function MapAttribution({ attribution }: { attribution: string }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const [firstCredit] = attribution.split(CREDIT_SEPARATOR);
  return (
    <AppPressable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.target}
    >
      <View style={styles.credit}>
        <MapText variant="caption" colour="textSecondary">
          {isExpanded ? attribution : firstCredit}
        </MapText>
        {!isExpanded && (
          <Icon name="information-circle-outline" size="small" colour="textSecondary" />
        )}
      </View>
    </AppPressable>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  target: { maxWidth: '100%', justifyContent: 'flex-end' },
  credit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control,
    backgroundColor: colours.glassOpaque,
  },
}));
