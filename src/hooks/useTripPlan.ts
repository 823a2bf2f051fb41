import { useMemo } from 'react';

import { useNetwork } from '@/contexts/networkContext';
import { useSettingsStore, useTripStore } from '@/contexts/storesContext';
import type { TripOption, TripPlan } from '@/models/trip';
import { planTrip } from '@/services/routing/planTrip';

import { useDepartAt } from './useDepartAt';

interface PlannedTrip {
  /** Null until both endpoints are chosen. */
  plan: TripPlan | null;
  /** Null unless `plan` has a route. */
  selectedOption: TripOption | null;
}

/** Derives the plan from the current trip, the settings and the clock. */
export function useTripPlan(): PlannedTrip {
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

  const options = plan?.status === 'found' ? plan.options : [];
  const selectedOption =
    options.find((option) => option.kind === selectedKind) ?? options[0] ?? null;
  return { plan, selectedOption };
}
