import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useNetwork } from '@/contexts/networkContext';
import { useTripStore } from '@/contexts/storesContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { StepFreeSuggestion } from '@/models/trip';
import { getStation } from '@/services/network/networkQueries';
import { formatDistance } from '@/utils/format';

/** Says that an endpoint is not step-free, and offers to replace it with the nearest that is. */
export function StepFreeSuggestionNotice({
  suggestion,
}: {
  suggestion: StepFreeSuggestion;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useNetwork();
  const updateEndpoints = useTripStore((state) => state.updateEndpoints);
  const { endpoint, stationId, suggestedStationId, distanceMetres } = suggestion;
  const isOtherEndpoint = useTripStore((state) =>
    Object.values(state.endpoints).includes(suggestedStationId),
  );
  const suggestedName = getStation(network, suggestedStationId).name;
  return (
    <Banner
      tone="warning"
      icon="wheelchair"
      title={t('route.stepFree.notStepFree', { station: getStation(network, stationId).name })}
      message={t('route.stepFree.nearest', {
        station: suggestedName,
        distance: formatDistance(distanceMetres, language),
      })}
    >
      {!isOtherEndpoint && (
        <Button
          variant="filled"
          label={t(`route.stepFree.useStation.${endpoint}`, { station: suggestedName })}
          onPress={() => updateEndpoints({ [endpoint]: suggestedStationId })}
        />
      )}
    </Banner>
  );
}
