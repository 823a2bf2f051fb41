import type { map as english } from '@/i18n/en/map';

export const map: typeof english = {
  canvas: 'Plano de la red: {{style}}',
  search: 'Buscar una estación',
  styleMenu: 'Tipo de plano',
  styles: { official: 'Oficial', old: 'Antiguo', geo: 'Geográfico' },
  styleDescriptions: {
    official: 'Esquema con diagonales',
    old: 'Esquema en ángulo recto',
    geo: 'Las líneas sobre las calles',
  },
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  showNetwork: 'Ver toda la red',
  stationInfo: 'Ver estación',
  clearPin: 'Quitar marcador',
  endpoint: {
    origin: { title: 'Desde {{name}}', nextStep: 'Ahora elige el destino', clear: 'Quitar origen' },
    destination: {
      title: 'Hasta {{name}}',
      nextStep: 'Ahora elige el origen',
      clear: 'Quitar destino',
    },
  },
  routeDetails: 'Detalles de la ruta: {{duration}}, {{arrival}}, {{transfers}}',
  noRoute: 'No hay ruta que mostrar',
};
