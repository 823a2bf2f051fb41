import type { info as english } from '@/i18n/en/info';

export const info: typeof english = {
  status: {
    open: 'El metro está abierto',
    closed: 'El metro está cerrado',
    lastTrains: 'Los últimos trenes salen de cabecera a las {{time}}',
    specialHours: '{{name}}: horario especial',
    expectedHours: '{{name}}: horario previsto',
    opensAt: 'Abre a las {{time}}',
  },
  dayTypes: {
    weekday: 'De lunes a jueves',
    friday: 'Viernes',
    saturday: 'Sábados',
    sunday_holiday: 'Domingos y festivos',
  },
  shortDayTypes: { weekday: 'L–J', friday: 'Vie', saturday: 'Sáb', sunday_holiday: 'Festivo' },
  today: 'Hoy',
  hours: 'Horario',
  specialHours: 'Horarios especiales',
  expectedHours: '{{date}} · previsto',
  expectedHoursNote: 'Los horarios previstos son los de años anteriores, hasta que se anuncien.',
  closures: 'Cierres',
  data: {
    title: 'Datos',
    version: 'Versión {{version}}',
    validity: 'Válidos del {{validFrom}} al {{validUntil}}',
    outdatedTitle: 'Estos datos pueden estar desactualizados',
    outdatedMessage:
      'Eran válidos hasta el {{date}}. Actualiza la aplicación para ver las tarifas y los horarios vigentes.',
  },
  fares: {
    title: 'Tarifas',
    subtitle: 'Billetes y abonos',
    kindLabel: 'Tipo de tarifa',
    kinds: { ticket: 'Billetes', pass: 'Abonos' },
    categories: {
      single: 'Billetes sencillos',
      ten_trip: 'Billetes de 10 viajes',
      supplement: 'Suplementos',
      card: 'Tarjetas',
      tourist: 'Abonos turísticos',
      thirty_day: 'Abonos de 30 días',
      concession: 'Abonos reducidos y gratuitos',
    },
    zoneRange: 'Zonas {{zone}}',
    free: 'Gratis',
    pricesDate: 'Precios a {{date}}',
  },
  intervals: {
    title: 'Frecuencias',
    subtitle: 'Tiempo entre trenes',
    lineLabel: 'Línea',
    dayTypeLabel: 'Día',
    now: 'Ahora',
    band: 'De {{fromTime}} a {{toTime}}, cada {{interval}}',
    note: 'Tiempo programado entre trenes. Cuanto más corta es la barra, menor es la espera.',
    sectionsNote: 'Esta línea funciona por tramos, con cambio de tren entre ellos.',
  },
  about: {
    title: 'Acerca de',
    subtitle: 'Privacidad y créditos',
    appName: 'Andén',
    tagline: 'El metro de Madrid, sin conexión',
    statements: {
      privacy: {
        title: 'Nada sale de tu móvil',
        message:
          'No hay cuentas ni seguimiento. Tu ubicación, tus favoritas y tus viajes se quedan aquí. La aplicación de mapas solo recibe el destino que elijas.',
      },
      independence: {
        title: 'Una aplicación independiente',
        message:
          'Andén y sus planos no son obra de Metro de Madrid, de los operadores del metro ligero ni del CRTM, ni cuentan con su respaldo.',
      },
      maps: {
        title: 'Planos propios',
        message:
          '«Oficial» es nuestro dibujo al estilo del plano actual, y «Antiguo», al del anterior, de ángulos rectos. Los dos muestran la red de hoy.',
      },
      estimates: {
        title: 'Los tiempos son estimados',
        message:
          'Se basan en los horarios y en una estimación de los transbordos, no en datos en tiempo real. Si no puedes llegar tarde, sal con margen.',
      },
    },
    creditGroups: {
      transport: 'Datos de transporte',
      geography: 'Plano geográfico',
      design: 'Tipografía e iconos',
    },
    credits: {
      crtm: 'Red, horarios y tarifas del Consorcio Regional de Transportes de Madrid (crtm.es), procesados para esta aplicación',
      metro: 'Servicios, accesos y accesibilidad de las estaciones',
      emt: 'Conexiones con autobuses urbanos',
      openStreetMap: 'Calles, parques y lugares · ODbL 1.0',
      openMapTiles: 'Esquema de los datos cartográficos',
      cityCouncil: 'Aparcamientos y datos geográficos abiertos · CC BY 4.0',
      ine: 'Datos geográficos abiertos · CC BY 4.0',
      inter: 'Licencia SIL Open Font 1.1',
      ionicons: 'Licencia MIT',
      materialIcons: 'Símbolos de los planos · Licencia Apache 2.0',
    },
    linkFailed: 'No se ha podido abrir {{url}}',
  },
};
