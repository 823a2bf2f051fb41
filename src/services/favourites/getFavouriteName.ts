import type { Favourite } from '@/models/favourite';
import type { MetroNetwork } from '@/models/network';

/** Returns the station's name, or its id in title case when the dataset no longer has it. */
export function getFavouriteName(network: MetroNetwork, { stationId }: Favourite): string {
  return (
    network.stationsById.get(stationId)?.name ??
    stationId
      .split('-')
      .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
      .join(' ')
  );
}
