import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListSection } from '@/components/common/ListSection';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { StationId } from '@/models/identifiers';
import { getEntrances } from '@/services/station/stationFacts';

import { EntranceRow } from './EntranceRow';

export function EntrancesSection({ stationId }: { stationId: StationId }): ReactNode {
  const { t } = useTranslation();
  const entrances = getEntrances(useNetwork(), stationId);
  return (
    <ListSection title={t('station.entrances')}>
      {entrances.map((access) => (
        <EntranceRow key={access.id} access={access} />
      ))}
      {entrances.length === 0 && (
        <AppText variant="detail" colour="textSecondary" style={styles.emptyMessage}>
          {t('station.noEntrances')}
        </AppText>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: SPACING.lg },
});
