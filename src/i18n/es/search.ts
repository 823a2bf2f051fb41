import type { search as english } from '@/i18n/en/search';

export const search: typeof english = {
  modes: {
    label: 'Tipo de búsqueda',
    name: 'Por nombre',
    line: 'Por línea',
    favourites: 'Favoritas',
  },
  field: {
    label: 'Buscar estaciones y lugares',
    placeholder: 'Estación o lugar',
    clear: 'Borrar la búsqueda',
  },
  prompt: {
    title: 'Busca una estación',
    message:
      'Escribe al menos dos letras de una estación o de un lugar, como un museo, un parque o un estadio.',
  },
  noResults: {
    title: 'No hay estaciones ni lugares con ese nombre',
    message: 'Revisa cómo lo has escrito o prueba con una sola palabra.',
  },
  formerName: 'Antes {{name}}',
  landmarkStation: 'A {{distance}} de {{station}}',
  picker: {
    titles: {
      origin: 'Elige el origen',
      destination: 'Elige el destino',
      map: 'Busca en el plano',
    },
    recent: 'Recientes',
  },
  nearest: {
    title: 'Estación más cercana',
    idle: 'Usar mi ubicación',
    denied: 'Permite el acceso a la ubicación en los ajustes del móvil o escribe una estación.',
    disabled: 'La ubicación está desactivada. Actívala y toca para reintentar.',
    unavailable: 'No se ha podido obtener tu ubicación. Toca para reintentar.',
    found: '{{station}} es la estación más cercana que puedes usar, a unos {{distance}}',
    approximate: 'Tu ubicación es aproximada: puede que {{station}} no sea la estación más cercana',
  },
  line: {
    stationCount_one: '{{count}} estación',
    stationCount_other: '{{count}} estaciones',
    stepFreeCount_one: '{{count}} accesible',
    stepFreeCount_other: '{{count}} accesibles',
    changeOfTrain: 'Cambia de tren para seguir',
    corridor: 'Pasillo a {{station}}',
  },
};
