import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { LineBadge } from '@/components/common/LineBadge';
import { RADII, SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { createStylesHook } from '@/hooks/useTheme';
import { getDistinctLines } from '@/services/network/networkQueries';

interface LinePickerProps {
  selectedShortName: string;
  onChange(shortName: string): void;
}

export function LinePicker({ selectedShortName, onChange }: LinePickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const network = useNetwork();
  return (
    <View role="radiogroup" aria-label={t('info.intervals.lineLabel')} style={styles.grid}>
      {getDistinctLines(network, [...network.linesById.keys()]).map((line) => {
        const isSelected = line.shortName === selectedShortName;
        return (
          <AppPressable
            key={line.id}
            role="radio"
            aria-label={t('common.line', { name: line.shortName })}
            aria-checked={isSelected}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => onChange(line.shortName)}
          >
            <LineBadge line={line} size="large" />
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    // Six columns.
    minWidth: '16.6%',
    padding: SPACING.xxs,
    borderRadius: RADII.control,
    borderWidth: SPACING.xxs,
    borderColor: colours.background,
  },
  selectedOption: { borderColor: colours.text, backgroundColor: colours.surface },
}));
