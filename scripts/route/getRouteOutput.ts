import type { MetroNetwork } from '@/models/network';
import { planTrip } from '@/services/routing/planTrip';

import { formatTripJson } from './formatTripJson';
import { formatTripText } from './formatTripText';
import { parseRouteArguments } from './parseRouteArguments';

/** Returns what the route command prints for `args`. Throws the reason when there is no route. */
export function getRouteOutput(network: MetroNetwork, args: string[]): string {
  const { query, outputFormat } = parseRouteArguments(network, args);
  const plan = planTrip(network, query);
  if (plan.status !== 'found') {
    throw new Error(formatTripText(network, plan));
  }
  return outputFormat === 'json' ? formatTripJson(plan) : formatTripText(network, plan);
}
