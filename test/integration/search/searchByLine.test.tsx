import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { getRowNames, openSearchMode } from '../../support/searchActions';
import { pressButton } from '../../support/userActions';

beforeEach(async () => {
  await renderApp();
  await openSearchMode('By line');
});

test('a line lists its stations in order', async () => {
  await pressButton(/^Line 11,/);

  expect(getRowNames()).toEqual([
    'Plaza Elíptica',
    'Abrantes',
    'Pan Bendito',
    'San Francisco',
    'Carabanchel Alto',
    'La Peseta',
    'La Fortuna',
  ]);
});

test('the diagram names changes of train and corridors', async () => {
  await pressButton(/^Line 10,/);

  expect(screen.getByLabelText(/Change trains to continue/)).toHaveAccessibleName(/^Tres Olivos,/);
  expect(screen.getByLabelText(/Corridor to Noviciado, Line 2/)).toHaveAccessibleName(
    /^Plaza de España,/,
  );
});

test('a station of the diagram opens its detail', async () => {
  await pressButton(/^Line R,/);

  await pressButton(/^Ópera,/);

  expect(screen.getByRole('heading', { name: 'Ópera' })).toBeOnTheScreen();
});
