import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { SPACING } from '@/constants/theme';
import { useMapHandoff } from '@/hooks/useMapHandoff';
import { useShowOnMap } from '@/hooks/useShowOnMap';
import { createStylesHook } from '@/hooks/useTheme';
import type { Station } from '@/models/station';

export function NearbyStationActions({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openMapApp = useMapHandoff();
  const showOnMap = useShowOnMap();
  const actions = [
    {
      label: t('common.actions.walkThere'),
      icon: 'walk',
      onPress: () => openMapApp('directions', station),
    },
    {
      label: t('common.actions.navigate'),
      icon: 'navigate',
      onPress: () => openMapApp('navigation', station),
    },
    {
      label: t('common.actions.onMap'),
      icon: 'map',
      onPress: () => showOnMap({ kind: 'station', stationId: station.id }),
    },
  ] as const;
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button
          key={action.icon}
          variant="plain"
          aria-label={t('nearby.stationAction', { action: action.label, name: station.name })}
          style={styles.button}
          {...action}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.border,
  },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
}));
