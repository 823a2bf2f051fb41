import { common } from './common';
import { favourites } from './favourites';
import { info } from './info';
import { map } from './map';
import { nearby } from './nearby';
import { route } from './route';
import { search } from './search';
import { station } from './station';

export const messages = { common, favourites, info, map, nearby, route, search, station };
