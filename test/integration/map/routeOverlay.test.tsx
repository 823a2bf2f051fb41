import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { MAP_IMAGE_SETS } from '@assets/maps/manifest';

import {
  advanceFrames,
  getDrawnPaths,
  getMapPoint,
  getMapScale,
  getScreenPosition,
  INCLUDE_HIDDEN,
  performDrag,
  pinchMap,
  pressMap,
  pressMapButton,
  renderMap,
  VIEWPORT,
} from '../../support/mapActions';
import { planRoute } from '../../support/routeActions';
import { openTab } from '../../support/userActions';

const { maxScale, levels } = MAP_IMAGE_SETS.official;

async function showLongRoute() {
  const app = await renderMap();
  await planRoute('Hospital Infanta Sofía', 'Arganda del Rey');
  await pressMapButton('Show on map');
  return app;
}

describe('a long route at maximum zoom', () => {
  beforeEach(async () => {
    await showLongRoute();
    await pinchMap(100, getScreenPosition(getMapPoint('colombia')));
    expect(getMapScale()).toBe(maxScale);
  });

  test('lies over tiles of the highest resolution', () => {
    const tileIdPattern = new RegExp(`^map-tile-${levels.length - 1}_`);

    expect(screen.queryAllByTestId(tileIdPattern, INCLUDE_HIDDEN)).not.toHaveLength(0);
  });

  test('is drawn unmagnified, in an Svg of less than twice the viewport', () => {
    const overlay = screen.getByTestId('map-overlay', INCLUDE_HIDDEN);
    const { width, height, transform } = StyleSheet.flatten(overlay.props.style);

    expect(Object.assign({}, ...transform).scaleX * maxScale).toBeCloseTo(1);
    expect(width).toBeLessThan(2 * VIEWPORT.width);
    expect(height).toBeLessThan(2 * VIEWPORT.height);
  });
});

test('a route fitted too far out for the labels names its endpoints and transfers', async () => {
  await showLongRoute();

  for (const name of ['Hospital Infanta Sofía', 'Tres Olivos', 'Arganda del Rey']) {
    const tags = screen.getAllByTestId('map-name-tag', INCLUDE_HIDDEN);
    expect(tags.filter((tag) => within(tag).queryByText(name, INCLUDE_HIDDEN))).toHaveLength(1);
  }
});

test('the camera stays where the rider left it when the plan is recalculated', async () => {
  const { services, resumeApp } = await showLongRoute();
  await performDrag('map-pan', { x: 40, y: 0 });
  const position = getScreenPosition(getMapPoint('sol'));

  services.clock.setNow('2027-01-12T12:00+01:00');
  await resumeApp();
  await advanceFrames();

  expect(screen.getByTestId('map-panel')).toHaveTextContent(/Arrive 13:/);
  expect(getScreenPosition(getMapPoint('sol'))).toEqual(position);
});

test('the summary returns to the Route tab', async () => {
  await showLongRoute();

  await pressMapButton(/^Route details/);

  expect(screen.getByTestId('route-summary')).toBeOnTheScreen();
});

test('the summary warns about a last train', async () => {
  await renderMap({ now: '2027-01-13T01:15+01:00' });
  await planRoute('Sol', 'Aeropuerto T4');

  await pressMapButton('Show on map');

  expect(screen.getByTestId('map-panel')).toHaveTextContent(/You may miss the last train/);
});

test('the route stays drawn after a swap', async () => {
  await renderMap();
  await planRoute('Tribunal', 'Retiro');
  await pressMapButton('Show on map');
  await openTab('Route');

  await pressMapButton('Swap origin and destination');
  await openTab('Map');

  expect(getDrawnPaths().map((path) => path.lineId)).toEqual(['2', '1']);
});

test('the summary clears the route', async () => {
  await showLongRoute();

  await pressMapButton('Clear route');

  expect(getDrawnPaths()).toEqual([]);
  expect(screen.queryByTestId('map-panel')).toBeNull();
});

test('a trip that was chosen on the map is drawn when the rider returns to it', async () => {
  await renderMap();
  await pressMap(getMapPoint('embajadores'));
  await pressMapButton('From here');
  await pressMap(getMapPoint('piramides'));
  await pressMapButton('To here');

  await openTab('Map');

  expect(getDrawnPaths().map((path) => path.lineId)).toEqual(['corridor', '5']);
});
