import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useToastStore } from '@/contexts/storesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useLanguage';
import { useNearestStation } from '@/hooks/useNearestStation';
import { useTheme } from '@/hooks/useTheme';
import type { StationId } from '@/models/identifiers';
import { formatDistance } from '@/utils/format';

import { RowIcon } from './RowIcon';

/** Asks for the position only when pressed. */
export function NearestStationRow({
  onSelect,
}: {
  onSelect(stationId: StationId): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const language = useLanguage();
  const showToast = useToastStore((state) => state.showToast);
  const { status, requestNearestStation } = useNearestStation((nearest, isApproximate) => {
    const message = t(isApproximate ? 'search.nearest.approximate' : 'search.nearest.found', {
      station: nearest.station.name,
      distance: formatDistance(nearest.distanceMetres, language),
    });
    showToast({ message });
    onSelect(nearest.station.id);
  });
  const isLocating = status === 'locating';
  const hasFailed = status !== 'idle' && !isLocating;
  const statusText = isLocating ? t('nearby.locating') : t(`search.nearest.${status}`);
  useAnnouncement(status === 'idle' ? null : statusText);

  return (
    <Card>
      <ListRow
        aria-label={`${t('search.nearest.title')}, ${statusText}`}
        aria-busy={isLocating}
        title={t('search.nearest.title')}
        subtitle={statusText}
        leading={
          hasFailed ? <RowIcon name="warning" tone="warning" /> : <RowIcon name="navigate" />
        }
        trailing={isLocating && <ActivityIndicator aria-hidden color={colours.accent} />}
        onPress={() => void requestNearestStation()}
      />
    </Card>
  );
}
