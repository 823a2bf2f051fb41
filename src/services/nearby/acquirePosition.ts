import type { LocationPermission, LocationProvider, PositionFix } from '@/platform/appServices';

const POSITION_TIMEOUT_MS = 10_000;

/** A larger uncertainty is comparable to the distance between stations, and can reorder them. */
const MAX_PRECISE_ACCURACY_METRES = 200;

/** `disabled`: location services are off. `unavailable`: a timeout or a provider error. */
export type PositionFailure = 'denied' | 'disabled' | 'unavailable';

export type PositionResult =
  { status: 'located'; position: PositionFix } | { status: PositionFailure };

/** An unknown (null) accuracy counts as precise. */
export function isApproximateAccuracy(accuracyMetres: number | null): accuracyMetres is number {
  return accuracyMetres !== null && accuracyMetres > MAX_PRECISE_ACCURACY_METRES;
}

async function readPositionWithTimeout(location: LocationProvider): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  try {
    const position = await Promise.race([location.getPosition(), timeout]);
    return position ? { status: 'located', position } : { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}

async function resolvePermission(
  location: LocationProvider,
  canPrompt: boolean,
): Promise<LocationPermission> {
  // Android answers a repeated request for an approximate permission with an upgrade dialog.
  const permission = await location.getPermission();
  return permission !== 'granted' && canPrompt ? location.requestPermission() : permission;
}

/**
 * Obtains the permission and one position fix. Never rejects. The timeout starts after the
 * permission answer. With `canPrompt` false, a missing permission is reported without a prompt.
 */
export async function acquirePosition(
  location: LocationProvider,
  { canPrompt = true }: { canPrompt?: boolean } = {},
): Promise<PositionResult> {
  try {
    // iOS reports the permission as denied while location services are off, so they come first.
    if (!(await location.hasServicesEnabled())) {
      return { status: 'disabled' };
    }
    const permission = await resolvePermission(location, canPrompt);
    return permission === 'granted'
      ? await readPositionWithTimeout(location)
      : { status: 'denied' };
  } catch {
    return { status: 'unavailable' };
  }
}
