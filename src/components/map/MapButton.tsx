import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { MAP_CONTROL_SIZE } from '@/constants/mapControls';

import { GlassSurface } from './GlassSurface';

export function MapButton(
  buttonProps: Omit<ComponentProps<typeof IconButton>, 'style'>,
): ReactNode {
  return (
    <GlassSurface>
      <IconButton style={styles.button} {...buttonProps} />
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  button: { width: MAP_CONTROL_SIZE, height: MAP_CONTROL_SIZE },
});
