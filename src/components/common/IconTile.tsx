import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

const TILE_SIZE = 32;

interface IconTileProps {
  name: IconName;
  tone?: Tone;
}

/** Tinted square that leads a list row. */
export function IconTile({ name, tone = 'accent' }: IconTileProps): ReactNode {
  const { colours } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colours[`${tone}Tint`] }]}>
      <Icon name={name} colour={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
