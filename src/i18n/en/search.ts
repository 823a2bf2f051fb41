export const search = {
  modes: { label: 'Search mode', name: 'By name', line: 'By line', favourites: 'Favourites' },
  field: {
    label: 'Search stations and places',
    placeholder: 'Station or place',
    clear: 'Clear search',
  },
  prompt: {
    title: 'Find a station',
    message:
      'Type at least two letters of a station, or of a place such as a museum, park or stadium.',
  },
  noResults: {
    title: 'No stations or places found',
    message: 'Check the spelling, or try just one word of the name.',
  },
  formerName: 'Formerly {{name}}',
  landmarkStation: '{{distance}} from {{station}}',
  picker: {
    titles: { origin: 'Choose origin', destination: 'Choose destination', map: 'Find on the map' },
    recent: 'Recent',
  },
  nearest: {
    title: 'Nearest station',
    idle: 'Use my location',
    denied: 'Allow location access in your phone’s settings, or type a station.',
    disabled: 'Location is turned off. Turn it on and tap to try again.',
    unavailable: 'Could not find your location. Tap to try again.',
    found: '{{station}} is the nearest station you can use, about {{distance}} away',
    approximate: 'Your location is approximate, so {{station}} may not be your nearest station',
  },
  line: {
    stationCount_one: '{{count}} station',
    stationCount_other: '{{count}} stations',
    stepFreeCount_one: '{{count}} step-free',
    stepFreeCount_other: '{{count}} step-free',
    changeOfTrain: 'Change trains to continue',
    corridor: 'Corridor to {{station}}',
  },
};
