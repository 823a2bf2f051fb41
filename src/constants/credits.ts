interface Credit {
  id: string;
  /** Wording that the licence requires, or the publisher's name. Not translated. */
  attribution: string;
  url: string;
}

export const CREDITS = {
  transport: [
    { id: 'crtm', attribution: 'Powered by CRTM', url: 'https://www.crtm.es' },
    { id: 'metro', attribution: 'Metro de Madrid', url: 'https://www.metromadrid.es' },
    { id: 'emt', attribution: 'EMT Madrid', url: 'https://www.emtmadrid.es' },
  ],
  geography: [
    {
      id: 'openStreetMap',
      attribution: '© OpenStreetMap contributors',
      url: 'https://www.openstreetmap.org/copyright',
    },
    { id: 'openMapTiles', attribution: '© OpenMapTiles', url: 'https://openmaptiles.org' },
    { id: 'cityCouncil', attribution: '© Ayuntamiento de Madrid', url: 'https://datos.madrid.es' },
    {
      id: 'ine',
      attribution: 'Elaboración propia con datos extraídos del sitio web del INE: www.ine.es',
      url: 'https://www.ine.es',
    },
  ],
  design: [
    { id: 'inter', attribution: 'Inter', url: 'https://rsms.me/inter' },
    { id: 'ionicons', attribution: 'Ionicons', url: 'https://ionic.io/ionicons' },
    { id: 'materialIcons', attribution: 'Material Icons', url: 'https://fonts.google.com/icons' },
  ],
} as const satisfies Record<string, readonly Credit[]>;
