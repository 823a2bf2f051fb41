import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/common/ListSection';
import { useNetwork } from '@/contexts/networkContext';
import { useNow } from '@/contexts/NowProvider';
import type { Station } from '@/models/station';
import { getLineServices } from '@/services/station/lineServices';
import { getCorridors } from '@/services/station/stationFacts';

import { CorridorRow } from './CorridorRow';
import { LineServiceRow } from './LineServiceRow';

export function LinesSection({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const now = useNow();
  return (
    <ListSection title={t('station.lines')}>
      {getLineServices(network, station, now).map((service) => (
        <LineServiceRow key={service.line.id} {...service} />
      ))}
      {getCorridors(network, station.id).map((corridor) => (
        <CorridorRow key={corridor.station.id} {...corridor} />
      ))}
    </ListSection>
  );
}
