import type { AppDriver } from './appDriver';

/** A screen in one state: the preview's query parameters, and the actions that lead to it. */
export interface ScreenState {
  query?: Record<string, string>;
  open(app: AppDriver): Promise<void>;
}

async function openNearby(app: AppDriver): Promise<void> {
  await app.openTab('Nearby');
}

async function openSearchMode(app: AppDriver, mode: 'line' | 'favourites'): Promise<void> {
  await app.openTab('Search');
  await app.pressControl('radio', app.t(`search.modes.${mode}`));
}

async function openStationDetail(app: AppDriver, stationName: string): Promise<void> {
  await app.openTab('Search');
  await app.typeSearch(stationName);
  await app.pressControl('button', stationName);
}

async function openInfoPage(app: AppDriver, page: 'fares' | 'intervals' | 'about'): Promise<void> {
  await app.openTab('Info');
  await app.pressControl('button', app.t(`info.${page}.title`));
}

async function showRouteOnMap(app: AppDriver): Promise<void> {
  await app.planRoute('Moncloa', 'Retiro');
  await app.pressControl('button', app.t('route.showOnMap'));
}

export const SCREEN_STATES: Record<string, ScreenState> = {
  map: { open: (app) => app.openTab('Map') },
  'map-style-menu': { open: (app) => app.pressControl('button', app.t('map.styleMenu')) },
  'map-route': { open: showRouteOnMap },
  'map-geographic-route': {
    open: async (app) => {
      await showRouteOnMap(app);
      await app.pressControl('button', app.t('map.styleMenu'));
      await app.pressControl('radio', app.t('map.styles.geo'));
    },
  },
  'station-sheet': {
    open: async (app) => {
      await app.pressControl('button', app.t('map.search'));
      await app.pickStation('Ópera');
      await app.pressControl('button', 'Ópera');
    },
  },
  'route-empty': { open: (app) => app.openTab('Route') },
  route: { open: (app) => app.planRoute('Aeropuerto T4', 'Sol') },
  'route-alternatives': { open: (app) => app.planRoute('Argüelles', 'Hortaleza') },
  'route-closure': { open: (app) => app.planRoute('Acacias', 'Santiago Bernabéu') },
  'route-last-train': {
    query: { now: '2027-01-13T01:15+01:00' },
    open: (app) => app.planRoute('Sol', 'Aeropuerto T4'),
  },
  'route-not-step-free': {
    open: async (app) => {
      await app.planRoute('Acacias', 'Sol');
      await app.pressControl('checkbox', app.t('common.stepFree'));
    },
  },
  'station-picker': {
    open: async (app) => {
      await app.planRoute('Sol', 'Tribunal');
      await app.page.getByTestId('origin-field').click();
    },
  },
  nearby: { open: openNearby },
  'nearby-denied': { query: { location: 'denied' }, open: openNearby },
  'nearby-distant': { query: { location: '40.6,-4.1,2000' }, open: openNearby },
  search: {
    open: async (app) => {
      await app.openTab('Search');
      await app.typeSearch('prado');
    },
  },
  lines: { open: (app) => openSearchMode(app, 'line') },
  'line-detail': {
    open: async (app) => {
      await openSearchMode(app, 'line');
      await app.pressControl('button', app.t('common.line', { name: '2' }));
    },
  },
  favourites: {
    open: async (app) => {
      for (const stationName of ['Sol', 'Universidad Rey Juan Carlos']) {
        await openStationDetail(app, stationName);
        await app.pressControl('button', app.t('favourites.add'));
        await app.pressControl('button', app.t('common.back'));
      }
      await openSearchMode(app, 'favourites');
    },
  },
  'station-detail': { open: (app) => openStationDetail(app, 'Sol') },
  info: { open: (app) => app.openTab('Info') },
  fares: { open: (app) => openInfoPage(app, 'fares') },
  intervals: { open: (app) => openInfoPage(app, 'intervals') },
  about: { open: (app) => openInfoPage(app, 'about') },
  'dataset-error': {
    query: { dataset: 'corrupt' },
    open: (app) => app.page.getByText(app.t('common.datasetError.title')).waitFor(),
  },
};
