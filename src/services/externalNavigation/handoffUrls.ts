import type { Coordinates } from '@/models/coordinates';

/** Six decimal places resolve about 0.1 m. */
const COORDINATE_FRACTION_DIGITS = 6;

/** First iOS version with unified Maps URLs, the only ones that can start navigation. */
const UNIFIED_URL_VERSION = { major: 18, minor: 4 };
const APPLE_NAVIGATION_DELAY_SECONDS = 1;

/** `directions` shows the walking route; `navigation` starts turn-by-turn guidance on foot. */
export type HandoffMode = 'directions' | 'navigation';

export interface HandoffDestination extends Coordinates {
  name: string;
}

interface OperatingSystem {
  name: string;
  version: string;
}

/** `toFixed` writes a decimal point in every locale, and no exponent for a coordinate. */
function formatCoordinates({ lat, lon }: Coordinates): string {
  return [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_FRACTION_DIGITS)).join(',');
}

function buildGoogleMapsUrl(mode: HandoffMode, destination: Coordinates): string {
  const coordinates = encodeURIComponent(formatCoordinates(destination));
  const url = `https://www.google.com/maps/dir/?api=1&destination=${coordinates}&travelmode=walking`;
  return mode === 'navigation' ? `${url}&dir_action=navigate` : url;
}

/** The query starts with the coordinates: a map app treats a bare name as a search. */
function buildGeoUrl(destination: HandoffDestination): string {
  const coordinates = formatCoordinates(destination);
  // Parentheses delimit the label, and `encodeURIComponent` does not encode them.
  const label = encodeURIComponent(destination.name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

function buildAndroidUrls(mode: HandoffMode, destination: HandoffDestination): string[] {
  const googleMapsUrl = buildGoogleMapsUrl(mode, destination);
  const geoUrl = buildGeoUrl(destination);
  // Without Google Maps, its URL opens in a browser, which shows a route but cannot navigate.
  return mode === 'navigation'
    ? [`google.navigation:q=${formatCoordinates(destination)}&mode=w`, geoUrl, googleMapsUrl]
    : [googleMapsUrl, geoUrl];
}

function supportsUnifiedUrls(iosVersion: string): boolean {
  const [major, minor = 0] = iosVersion.split('.').map(Number);
  return major === UNIFIED_URL_VERSION.major
    ? minor >= UNIFIED_URL_VERSION.minor
    : major > UNIFIED_URL_VERSION.major;
}

function buildAppleMapsUrl(
  mode: HandoffMode,
  destination: Coordinates,
  iosVersion: string,
): string {
  const coordinates = formatCoordinates(destination);
  if (!supportsUnifiedUrls(iosVersion)) {
    return `https://maps.apple.com/?daddr=${coordinates}&dirflg=w`;
  }
  const url = `https://maps.apple.com/directions?destination=${coordinates}&mode=walking`;
  return mode === 'navigation' ? `${url}&start=${APPLE_NAVIGATION_DELAY_SECONDS}` : url;
}

/** Returns the URLs that hand `destination` to a map app, in order of preference. */
export function buildHandoffUrls(
  mode: HandoffMode,
  destination: HandoffDestination,
  system: OperatingSystem,
): string[] {
  return system.name === 'ios'
    ? [buildAppleMapsUrl(mode, destination, system.version), buildGoogleMapsUrl(mode, destination)]
    : buildAndroidUrls(mode, destination);
}
