export const favourites = {
  title: 'Favourites',
  add: 'Add favourite',
  remove: 'Remove favourite',
  removed: '{{name}} removed from favourites',
  limitReached: 'You can keep up to {{limit}} favourites. Remove one to add another.',
  count: '{{total}} of {{limit}}',
  edit: 'Edit',
  hint: 'Drag the handle to reorder. Swipe left to remove.',
  actions: { moveUp: 'Move up', moveDown: 'Move down', remove: 'Remove' },
  namedAction: '{{action}}: {{name}}',
  moved: '{{name}} moved to position {{position}}',
  unavailable: 'Unavailable in the current metro data',
  empty: {
    title: 'No favourites yet',
    message:
      'Tap the star on any station to keep it here and pick it faster when you plan a route.',
    action: 'Find a station',
  },
  clear: {
    action: 'Clear all',
    title: 'Clear all favourites?',
    message: 'This removes every station from your favourites and cannot be undone.',
  },
};
