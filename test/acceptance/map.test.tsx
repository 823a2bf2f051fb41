import { screen } from '@testing-library/react-native';

import { containsPoint, getBoxCentre, getDistance } from '@/services/map/boxGeometry';
import { MAP_IMAGE_SETS } from '@assets/maps/manifest';

import {
  getDrawnPaths,
  getMapPoint,
  getScreenPosition,
  pressMap,
  pressMapButton,
  renderMap,
  selectMapStyle,
  VIEWPORT,
} from '../support/mapActions';
import { planRoute } from '../support/routeActions';

test('Long-press selection', async () => {
  await renderMap();
  expect(screen.getByRole('img', { name: 'Network map: Official' })).toBeOnTheScreen();

  await pressMap(getBoxCentre(getMapPoint('tirso-de-molina').labelBox), 'long-press');
  await pressMapButton('From here');
  await pressMap(getMapPoint('tribunal'), 'long-press');
  await pressMapButton('To here');

  expect(screen.getByRole('button', { name: 'From: Tirso de Molina' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To: Tribunal' })).toBeOnTheScreen();
  expect(screen.getByTestId('route-summary')).toHaveTextContent(/\d+\smin/);
});

test('Map style switch', async () => {
  const screenBox = { x: 0, y: 0, w: VIEWPORT.width, h: VIEWPORT.height };
  await renderMap();
  await planRoute('Atocha', 'Retiro');
  await pressMapButton('Show on map');
  expect(getDrawnPaths().map((path) => path.lineId)).toEqual(['1', '2']);

  for (const [styleName, styleId] of [
    ['Geographic', 'geo'],
    ['Old', 'old'],
  ]) {
    await selectMapStyle(styleName);

    const paths = getDrawnPaths();
    const points = paths.flatMap((path) => path.points);
    const { stopRadius } = MAP_IMAGE_SETS[styleId];
    expect(screen.getByRole('img', { name: `Network map: ${styleName}` })).toBeOnTheScreen();
    expect(paths.map((path) => path.lineId)).toEqual(['1', '2']);
    expect(getDistance(points[0], getMapPoint('atocha', styleId))).toBeLessThan(stopRadius);
    expect(getDistance(points.at(-1), getMapPoint('retiro', styleId))).toBeLessThan(stopRadius);
    expect(points.filter((point) => !containsPoint(screenBox, getScreenPosition(point)))).toEqual(
      [],
    );
  }
});
