const PUERTA_DEL_SOL = { lat: 40.41694, lon: -3.70361, accuracyMetres: 15 };

/** Every method is a Jest mock, so a test can change an answer while the app runs. */
export function createFakeLocationProvider({
  permission = 'granted',
  servicesEnabled = true,
  position = PUERTA_DEL_SOL,
} = {}) {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    hasServicesEnabled: jest.fn(async () => servicesEnabled),
    getPosition: jest.fn(async () => position),
  };
}
