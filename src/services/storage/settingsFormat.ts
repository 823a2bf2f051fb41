import * as v from 'valibot';

import { MAP_STYLE_IDS } from '@/models/map';
import type { Settings } from '@/models/settings';

import type { StoredValueFormat } from './storedValue';

export const SETTINGS_FORMAT: StoredValueFormat<Settings> = {
  key: 'settings',
  version: 1,
  schema: v.object({
    mapStyle: v.picklist(MAP_STYLE_IDS),
    lastOrigin: v.nullable(v.string()),
    lastDestination: v.nullable(v.string()),
    stepFree: v.boolean(),
  }),
  defaultValue: { mapStyle: 'official', lastOrigin: null, lastDestination: null, stepFree: false },
};
