import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/theme';
import type { Station } from '@/models/station';
import { isStepFree } from '@/services/network/networkQueries';

interface StationNameProps {
  station: Station;
  variant?: 'body' | 'bodyStrong';
}

/** The name, followed by the step-free symbol where it applies. */
export function StationName({ station, variant }: StationNameProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant={variant} style={styles.name}>
        {station.name}
      </AppText>
      {isStepFree(station) && <Icon name="wheelchair" size="small" colour="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + SPACING.xxs },
  name: { flexShrink: 1 },
});
