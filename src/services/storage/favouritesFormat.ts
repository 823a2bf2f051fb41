import * as v from 'valibot';

import type { Favourite } from '@/models/favourite';
import { normalizeFavourites } from '@/services/favourites/favouriteList';

import type { StoredValueFormat } from './storedValue';

export const FAVOURITES_FORMAT: StoredValueFormat<Favourite[]> = {
  key: 'favourites',
  version: 1,
  schema: v.pipe(
    v.array(v.object({ stationId: v.string(), position: v.number(), createdAt: v.string() })),
    v.transform(normalizeFavourites),
  ),
  defaultValue: [],
};
