import type { LocationProvider, PositionFix } from '@/platform/appServices';

const PUERTA_DEL_SOL = '40.41694,-3.70361';
const DEFAULT_ACCURACY_METRES = 15;

function parsePosition(text: string): PositionFix {
  const [lat, lon, accuracyMetres = DEFAULT_ACCURACY_METRES] = text.split(',').map(parseFloat);
  if (![lat, lon, accuracyMetres].every(Number.isFinite)) {
    throw new Error(
      `Invalid query parameter location="${text}": expected denied, disabled, timeout or <lat>,<lon>[,<accuracy>]`,
    );
  }
  return { lat, lon, accuracyMetres };
}

/** `scenario` is `denied`, `disabled`, `timeout` or `<lat>,<lon>[,<accuracy in metres>]`. */
export function createPreviewLocation(scenario: string | null): LocationProvider {
  const permission = scenario === 'denied' ? 'denied' : 'granted';
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    hasServicesEnabled: async () => scenario !== 'disabled',
    getPosition: async () =>
      scenario === 'timeout'
        ? new Promise<never>(() => {})
        : parsePosition(scenario ?? PUERTA_DEL_SOL),
  };
}
