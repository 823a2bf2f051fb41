import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/contexts/networkContext';
import { useSettingsStore, useTripStore } from '@/contexts/storesContext';
import type { TripOption, TripPlan } from '@/models/trip';
import { describeWarnings } from '@/services/itinerary/describeWarnings';
import { planTrip } from '@/services/routing/planTrip';

import { useDepartAt } from './useDepartAt';

interface PlannedTrip {
  /** Null until both endpoints are chosen. */
  plan: TripPlan | null;
  /** Null unless `plan` has a route. */
  selectedOption: TripOption | null;
  /** Why `selectedOption` may not complete the trip, for views that have no banners. */
  warnings: string[];
}

/** Derives the plan from the current trip, the settings and the clock. */
export function useTripPlan(): PlannedTrip {
  const { t } = useTranslation();
  const network = useNetwork();
  const { origin: originId, destination: destinationId } = useTripStore((state) => state.endpoints);
  const departAt = useDepartAt();
  const excludedLineIds = useTripStore((state) => state.excludedLineIds);
  const selectedKind = useTripStore((state) => state.selectedOptionKind);
  const stepFree = useSettingsStore((state) => state.stepFree);

  const plan = useMemo(
    () =>
      originId !== null && destinationId !== null
        ? planTrip(network, { originId, destinationId, departAt, stepFree, excludedLineIds })
        : null,
    [departAt, destinationId, excludedLineIds, network, originId, stepFree],
  );

  if (plan?.status !== 'found') {
    return { plan, selectedOption: null, warnings: [] };
  }
  const selectedOption = plan.options.find(({ kind }) => kind === selectedKind) ?? plan.options[0];
  return { plan, selectedOption, warnings: describeWarnings(network, plan, selectedOption, t) };
}
