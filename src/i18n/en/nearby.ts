export const nearby = {
  refresh: 'Update my location',
  locating: 'Finding your location…',
  stationStatus: { closed: 'Closed', unconfirmed: 'May be closed for works' },
  stationAction: '{{action}}: {{name}}',
  noMapApp: 'No map app available',
  denied: {
    title: 'Andén needs your location',
    message:
      'Allow location access to see the stations around you. It never leaves your phone. You can still find any station in Search.',
  },
  disabled: {
    title: 'Location is turned off',
    message: 'Turn on location in your phone’s settings, then try again.',
  },
  unavailable: {
    title: 'Could not find your location',
    message: 'The signal is weak indoors and underground. Move towards the street and try again.',
  },
  openSettings: 'Open settings',
  settingsFailed: 'Could not open settings. Open them from your home screen.',
  outOfRange: {
    title: 'No stations within 2\u00A0km',
    message: 'These are the nearest ones.',
  },
  approximate: {
    title: 'Your location is approximate',
    message: 'Distances may be off by up to {{distance}}.',
  },
  noMatch: {
    title: 'No stations match these features',
    nearest: 'The nearest one that does is {{name}}, {{distance}} away.',
    none: 'No station on the network is known to have them all.',
  },
  clearFilters: 'Clear filters',
  straightLine: 'Distances are in a straight line.',
};
