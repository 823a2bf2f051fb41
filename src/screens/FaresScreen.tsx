import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListSection } from '@/components/common/ListSection';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SegmentedPicker } from '@/components/common/SegmentedPicker';
import { StackHeader } from '@/components/common/StackHeader';
import { FareRow } from '@/components/info/FareRow';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useLanguage } from '@/hooks/useLanguage';
import { FARE_KINDS, type FareKind } from '@/models/fare';
import { groupBy } from '@/utils/collections';
import { formatDate } from '@/utils/format';

export function FaresScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fareProducts, fareRules } = useNetwork();
  const [kind, setKind] = useState<FareKind>('ticket');
  const productsByCategory = groupBy(
    fareProducts.filter((product) => product.kind === kind),
    (product) => product.category,
  );
  return (
    <Screen>
      <StackHeader title={t('info.fares.title')} />
      <View style={styles.picker}>
        <SegmentedPicker<FareKind>
          label={t('info.fares.kindLabel')}
          options={FARE_KINDS.map((value) => ({ value, label: t(`info.fares.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </View>
      <ScreenScrollView key={kind}>
        <AppText variant="detail" colour="textSecondary" style={styles.pricesDate}>
          {t('info.fares.pricesDate', { date: formatDate(fareRules.pricesDate, language) })}
        </AppText>
        {Array.from(productsByCategory, ([category, products]) => (
          <ListSection key={category} title={t(`info.fares.categories.${category}`)}>
            {products.map((product) => (
              <FareRow key={product.id} product={product} />
            ))}
          </ListSection>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  pricesDate: { marginBottom: -SPACING.sm, textAlign: 'center' },
});
