import type { favourites as english } from '@/i18n/en/favourites';

export const favourites: typeof english = {
  title: 'Favoritas',
  add: 'Añadir favorita',
  remove: 'Quitar favorita',
  removed: '{{name}} ya no está en tus favoritas',
  limitReached: 'Puedes guardar hasta {{limit}} favoritas. Quita una para añadir otra.',
};
