import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { type ColourToken, SPACING } from '@/constants/theme';

interface IconLabelProps {
  icon: IconName;
  label: string;
  colour?: ColourToken;
}

export function IconLabel({ icon, label, colour }: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size="small" colour={colour} />
      <AppText variant="label" colour={colour} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: SPACING.xs },
  label: { flexShrink: 1 },
});
