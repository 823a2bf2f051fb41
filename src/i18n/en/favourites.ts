export const favourites = {
  title: 'Favourites',
  add: 'Add favourite',
  remove: 'Remove favourite',
  removed: '{{name}} removed from favourites',
  limitReached: 'You can keep up to {{limit}} favourites. Remove one to add another.',
};
