import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { EntranceRow } from '@/components/station/EntranceRow';
import { useNetwork } from '@/contexts/networkContext';
import type { Station } from '@/models/station';
import type { EndpointKind } from '@/models/trip';

import { RouteSection } from './RouteSection';

interface StepFreeEntrancesProps {
  endpoint: EndpointKind;
  station: Station;
}

export function StepFreeEntrances({ endpoint, station }: StepFreeEntrancesProps): ReactNode {
  const { t } = useTranslation();
  const entrances = useNetwork().accesses.filter(
    (access) => access.stationId === station.id && access.stepFree,
  );
  return (
    <RouteSection title={t(`route.stepFree.entrances.${endpoint}`, { station: station.name })}>
      {entrances.length === 0 && <ListRow title={t('route.stepFree.noEntrances')} />}
      {entrances.map((access) => (
        <EntranceRow key={access.id} access={access} />
      ))}
    </RouteSection>
  );
}
