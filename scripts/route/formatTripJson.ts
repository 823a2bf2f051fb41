import type { FoundTrip } from '@/models/trip';

/** Puts the default route at the top level. Each of `alternatives` has the same route fields. */
export function formatTripJson({ options, ...notices }: FoundTrip): string {
  const [defaultOption, ...alternatives] = options.map(({ route, ...details }) => ({
    ...route,
    ...details,
  }));
  return JSON.stringify({ ...defaultOption, alternatives, ...notices }, null, 2);
}
