import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import type { TripOption, TripPlan } from '@/models/trip';

import { FoundTripView } from './FoundTripView';
import { NoRouteView } from './NoRouteView';
import { StepFreeSuggestionNotice } from './StepFreeSuggestionNotice';

interface TripPlanViewProps {
  plan: TripPlan;
  selectedOption: TripOption | null;
}

export function TripPlanView({ plan, selectedOption }: TripPlanViewProps): ReactNode {
  const { t } = useTranslation();
  switch (plan.status) {
    case 'found':
      return selectedOption && <FoundTripView trip={plan} selectedOption={selectedOption} />;
    case 'same_station':
      return (
        <EmptyState
          icon="swap-vertical"
          title={t('route.sameStation.title')}
          message={t('route.sameStation.message')}
        />
      );
    case 'not_step_free':
      return plan.suggestions.map((suggestion) => (
        <StepFreeSuggestionNotice key={suggestion.endpoint} suggestion={suggestion} />
      ));
    case 'no_route':
      return <NoRouteView blockingClosures={plan.blockingClosures} />;
  }
}
