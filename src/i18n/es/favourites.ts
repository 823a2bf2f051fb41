import type { favourites as english } from '@/i18n/en/favourites';

export const favourites: typeof english = {
  title: 'Favoritas',
  add: 'Añadir favorita',
  remove: 'Quitar favorita',
  removed: '{{name}} ya no está en tus favoritas',
  limitReached: 'Puedes guardar hasta {{limit}} favoritas. Quita una para añadir otra.',
  count: '{{total}} de {{limit}}',
  edit: 'Editar',
  hint: 'Arrastra el tirador para ordenar. Desliza a la izquierda para quitar.',
  actions: { moveUp: 'Subir', moveDown: 'Bajar', remove: 'Quitar' },
  namedAction: '{{action}}: {{name}}',
  moved: '{{name}} pasa a la posición {{position}}',
  unavailable: 'No disponible en los datos actuales del metro',
  empty: {
    title: 'Aún no tienes favoritas',
    message:
      'Toca la estrella de una estación para guardarla aquí y tenerla a mano al planear una ruta.',
    action: 'Buscar una estación',
  },
  clear: {
    action: 'Borrar todas',
    title: '¿Borrar todas las favoritas?',
    message: 'Se quitarán todas las estaciones de tus favoritas. No se puede deshacer.',
  },
};
