export const info = {
  status: {
    open: 'The metro is open',
    closed: 'The metro is closed',
    lastTrains: 'Last trains leave the termini at {{time}}',
    specialHours: '{{name}}: special hours',
    expectedHours: '{{name}}: expected hours',
    opensAt: 'Opens at {{time}}',
  },
  dayTypes: {
    weekday: 'Monday to Thursday',
    friday: 'Friday',
    saturday: 'Saturday',
    sunday_holiday: 'Sunday and holidays',
  },
  shortDayTypes: { weekday: 'Mon–Thu', friday: 'Fri', saturday: 'Sat', sunday_holiday: 'Sun/Hol' },
  today: 'Today',
  hours: 'Opening hours',
  specialHours: 'Special hours',
  expectedHours: '{{date}} · expected',
  expectedHoursNote: 'Expected hours are those of earlier years, until they are announced.',
  closures: 'Closures',
  data: {
    title: 'Data',
    version: 'Version {{version}}',
    validity: 'Valid from {{validFrom}} to {{validUntil}}',
    outdatedTitle: 'This data may be out of date',
    outdatedMessage: 'It was valid until {{date}}. Update the app for current fares and times.',
  },
  fares: {
    title: 'Fares',
    subtitle: 'Tickets and passes',
    kindLabel: 'Fare type',
    kinds: { ticket: 'Tickets', pass: 'Passes' },
    categories: {
      single: 'Single tickets',
      ten_trip: '10-trip tickets',
      supplement: 'Supplements',
      card: 'Cards',
      tourist: 'Tourist passes',
      thirty_day: '30-day passes',
      concession: 'Reduced and free passes',
    },
    zoneRange: 'Zones {{zone}}',
    free: 'Free',
    pricesDate: 'Prices as of {{date}}',
  },
  intervals: {
    title: 'Intervals',
    subtitle: 'Time between trains',
    lineLabel: 'Line',
    dayTypeLabel: 'Day',
    now: 'Now',
    band: '{{fromTime}} to {{toTime}}, every {{interval}}',
    note: 'Scheduled time between trains. A shorter bar means a shorter wait.',
    sectionsNote: 'This line runs in sections, with a change of train between them.',
  },
  about: {
    title: 'About',
    subtitle: 'Privacy and credits',
    appName: 'Andén',
    tagline: 'The Madrid metro, offline',
    statements: {
      privacy: {
        title: 'Nothing leaves your phone',
        message:
          'There is no account and no tracking. Your location, favourites and trips stay here. A map app receives only the destination you choose.',
      },
      independence: {
        title: 'An independent app',
        message:
          'Andén and its maps are not made or endorsed by Metro de Madrid, the light rail operators or CRTM.',
      },
      maps: {
        title: 'Our own maps',
        message:
          '“Official” is our drawing in the style of the current diagram, and “Old” in that of the earlier right-angle one. Both show today’s network.',
      },
      estimates: {
        title: 'Times are estimates',
        message:
          'They come from timetables and estimated walks between platforms, not from live trains. Allow extra time when it matters.',
      },
    },
    creditGroups: {
      transport: 'Transport data',
      geography: 'Geographic map',
      design: 'Typeface and icons',
    },
    credits: {
      crtm: 'Network, timetables and fares from the Consorcio Regional de Transportes de Madrid (crtm.es), processed for this app',
      metro: 'Station services, entrances and step-free access',
      emt: 'City bus connections',
      openStreetMap: 'Streets, parks and places · ODbL 1.0',
      openMapTiles: 'Map data schema',
      cityCouncil: 'Car parks and open geographic data · CC BY 4.0',
      ine: 'Open geographic data · CC BY 4.0',
      inter: 'SIL Open Font License 1.1',
      ionicons: 'MIT License',
      materialIcons: 'Map symbols · Apache License 2.0',
    },
    linkFailed: 'Could not open {{url}}',
  },
};
