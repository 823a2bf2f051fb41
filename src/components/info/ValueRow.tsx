import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface ValueRowProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  value: string;
}

/** List row with a trailing value, which moves below the title at large text sizes. */
export function ValueRow({ title, subtitle, value, children }: ValueRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const valueText = (
    <AppText variant="bodyStrong" style={styles.value}>
      {value}
    </AppText>
  );
  return (
    <ListRow accessible title={title} subtitle={subtitle} trailing={!isLargeText && valueText}>
      {children}
      {isLargeText && valueText}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
});
