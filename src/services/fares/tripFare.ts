import type { FareProduct } from '@/models/fare';
import type { FareProductId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { RouteResult } from '@/models/route';
import type { TripFare } from '@/models/trip';
import { getStation } from '@/services/network/networkQueries';
import { getRequiredValue, indexById } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';

const getProductIndex = memoizeByReference((network: MetroNetwork) =>
  indexById(network.fareProducts),
);

function getProduct(network: MetroNetwork, productId: FareProductId): FareProduct {
  return getRequiredValue(getProductIndex(network), productId, 'fare product');
}

/** An area's ticket is valid when every station of every leg is in that area. */
function getCheapestTicket(network: MetroNetwork, route: RouteResult): FareProduct {
  const stations = route.legs.flatMap((leg) => leg.stationIds).map((id) => getStation(network, id));
  const areaTicketIds = network.fareAreas
    .filter((area) => stations.every((station) => station.fareAreaIds.includes(area.id)))
    .map((area) => area.singleTicketId);
  return [...areaTicketIds, network.fareRules.combinedTicketId]
    .map((ticketId) => getProduct(network, ticketId))
    .reduce((cheapest, ticket) => (ticket.priceCents < cheapest.priceCents ? ticket : cheapest));
}

/** Returns the single fare of `route`, or null when it boards no train. */
export function getTripFare(network: MetroNetwork, route: RouteResult): TripFare | null {
  if (route.legs.length === 0) {
    return null;
  }
  const { airportSupplementId, cardId } = network.fareRules;
  const ticket = getCheapestTicket(network, route);
  const hasAirportEndpoint = [route.originId, route.destinationId].some(
    (stationId) => getStation(network, stationId).hasAirportSupplement,
  );
  const airportSupplement = hasAirportEndpoint ? getProduct(network, airportSupplementId) : null;
  return {
    ticket,
    airportSupplement,
    card: getProduct(network, cardId),
    totalCents: ticket.priceCents + (airportSupplement?.priceCents ?? 0),
  };
}
