export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  retry: 'Try again',
  undo: 'Undo',
  departureTime: 'Departure time',
  line: 'Line {{name}}',
  lines_one: 'Line {{names}}',
  lines_other: 'Lines {{names}}',
  stepFree: 'Step-free',
  saveFailed: 'That change could not be saved. Check that your phone has free space.',
  tabs: { Map: 'Map', Route: 'Route', Nearby: 'Nearby', Search: 'Search', Info: 'Info' },
  actions: {
    fromHere: 'From here',
    toHere: 'To here',
    onMap: 'On map',
    walkThere: 'Walk there',
    navigate: 'Navigate',
  },
  datasetError: {
    title: 'Reinstall or update the app',
    message:
      'The metro data in this copy of Andén is damaged. Try updating first: an update keeps your favourites and settings.',
  },
  unexpectedError: {
    title: 'Something went wrong',
    message: 'Andén could not show this screen. Your favourites and settings are safe.',
  },
};
