import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ListSection } from '@/components/common/ListSection';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { StationId } from '@/models/identifiers';
import type { ConnectionMode } from '@/models/station';
import { getConnections } from '@/services/station/stationFacts';

import { Tag } from './Tag';

const MODE_ICONS: Record<ConnectionMode, IconName> = {
  airport: 'airplane-outline',
  rail: 'train-outline',
  bus: 'bus-outline',
  coach: 'bus',
};

export function ConnectionsSection({ stationId }: { stationId: StationId }): ReactNode {
  const { t } = useTranslation();
  const connections = getConnections(useNetwork(), stationId);
  if (connections.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('station.connections')}>
      {connections.map(({ mode, routes }) => (
        <ListRow
          key={mode}
          accessible
          title={t(`station.connectionModes.${mode}`)}
          leading={<IconTile name={MODE_ICONS[mode]} />}
        >
          {routes.length > 0 && (
            <View style={styles.routes}>
              {routes.map((route) => (
                <Tag key={route} label={route} />
              ))}
            </View>
          )}
        </ListRow>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  routes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
