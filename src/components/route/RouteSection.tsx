import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/common/ListSection';
import { SPACING } from '@/constants/theme';

/** Grouped list with the extra top margin that it needs in the Route tab's tighter layout. */
export function RouteSection(props: ComponentProps<typeof ListSection>): ReactNode {
  return (
    <View style={styles.section}>
      <ListSection {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.md },
});
