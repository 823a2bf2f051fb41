import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

interface ListSectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** Grouped list: a card with a divider between its children. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="detail" colour="textSecondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
