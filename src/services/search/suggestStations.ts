import type { Favourite } from '@/models/favourite';
import type { MetroNetwork } from '@/models/network';
import type { Station } from '@/models/station';
import type { TripEndpoints } from '@/models/trip';

interface StationSuggestion {
  source: 'favourite' | 'recent';
  station: Station;
}

/** Lists the favourites, then the other stations of `recentTrips`. Skips unknown station ids. */
export function suggestStations(
  network: MetroNetwork,
  favourites: readonly Favourite[],
  recentTrips: readonly TripEndpoints[],
): StationSuggestion[] {
  const favouriteIds = favourites.map((favourite) => favourite.stationId);
  const recentIds = recentTrips.flatMap((trip) => [trip.destinationId, trip.originId]);
  return [...new Set([...favouriteIds, ...recentIds])]
    .flatMap((stationId) => network.stationsById.get(stationId) ?? [])
    .map((station) => ({
      source: favouriteIds.includes(station.id) ? 'favourite' : 'recent',
      station,
    }));
}
