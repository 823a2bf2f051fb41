export const map = {
  canvas: 'Network map: {{style}}',
  search: 'Find a station',
  styleMenu: 'Map style',
  styles: { official: 'Official', old: 'Old', geo: 'Geographic' },
  styleDescriptions: {
    official: 'Diagram with diagonals',
    old: 'Right-angle diagram',
    geo: 'Lines over the streets',
  },
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  showNetwork: 'Show whole network',
  stationInfo: 'Station info',
  clearPin: 'Clear pin',
  endpoint: {
    origin: { title: 'From {{name}}', nextStep: 'Now choose a destination', clear: 'Clear origin' },
    destination: {
      title: 'To {{name}}',
      nextStep: 'Now choose where you start',
      clear: 'Clear destination',
    },
  },
  routeDetails: 'Route details: {{duration}}, {{arrival}}, {{transfers}}',
  noRoute: 'No route to show',
};
