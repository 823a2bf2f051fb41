import type { nearby as english } from '@/i18n/en/nearby';

export const nearby: typeof english = {
  refresh: 'Actualizar mi ubicación',
  locating: 'Buscando tu ubicación…',
  stationStatus: { closed: 'Cerrada', unconfirmed: 'Puede estar cerrada por obras' },
  stationAction: '{{action}}: {{name}}',
  noMapApp: 'No hay ninguna aplicación de mapas disponible',
  denied: {
    title: 'Andén necesita tu ubicación',
    message:
      'Permite el acceso a la ubicación para ver las estaciones cercanas. Nunca sale de tu móvil. También puedes encontrar cualquier estación en Buscar.',
  },
  disabled: {
    title: 'La ubicación está desactivada',
    message: 'Actívala en los ajustes del móvil y vuelve a intentarlo.',
  },
  unavailable: {
    title: 'No encontramos tu ubicación',
    message:
      'Hay poca señal en interiores y bajo tierra. Acércate a la calle y vuelve a intentarlo.',
  },
  openSettings: 'Abrir ajustes',
  settingsFailed: 'No se han podido abrir los ajustes. Ábrelos desde la pantalla de inicio.',
  outOfRange: {
    title: 'No hay estaciones a menos de 2\u00A0km',
    message: 'Estas son las más cercanas.',
  },
  approximate: {
    title: 'Tu ubicación es aproximada',
    message: 'Las distancias pueden variar hasta {{distance}}.',
  },
  noMatch: {
    title: 'Ninguna estación cercana tiene estos servicios',
    nearest: 'La más próxima que los tiene es {{name}}, a {{distance}}.',
    none: 'No consta ninguna estación de la red que los tenga todos.',
  },
  clearFilters: 'Quitar filtros',
  straightLine: 'Las distancias son en línea recta.',
};
