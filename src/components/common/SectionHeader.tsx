import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

export function SectionHeader({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="sectionHeader" colour="textSecondary" style={styles.header}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
