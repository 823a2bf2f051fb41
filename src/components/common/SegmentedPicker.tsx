import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStylesHook } from '@/hooks/useTheme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface SegmentedPickerProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant={isSelected ? 'labelStrong' : 'label'}
              colour={isSelected ? 'accent' : 'text'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colours.surface,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: SPACING.xs,
    borderColor: colours.surface,
  },
  equalWidth: { flexBasis: 0 },
  selectedSegment: { backgroundColor: colours.accentTint },
  label: { textAlign: 'center' },
}));
