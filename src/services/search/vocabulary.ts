/** Articles, prepositions and conjunctions. A query may add or omit them. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  'de del el la las los y and of the'.split(' '),
);

/** Words that riders add to a name that lacks them, as in "glorieta de Bilbao" or "Sol station". */
export const GENERIC_WORDS: readonly string[] = [
  'avenida',
  'calle',
  'estacion',
  'estadio',
  'glorieta',
  'metro',
  'museo',
  'museum',
  'parada',
  'paseo',
  'plaza',
  'puerta',
  'renfe',
  'square',
  'stadium',
  'station',
  'street',
  'train',
];

/** Abbreviations that are a prefix of their word (av, pl, univ, hosp) match without an entry. */
export const ABBREVIATIONS = Object.entries({
  avda: 'avenida',
  bco: 'banco',
  cdad: 'ciudad',
  cl: 'calle',
  fco: 'francisco',
  fdo: 'fernando',
  fte: 'fuente',
  gral: 'general',
  gta: 'glorieta',
  hdez: 'hernandez',
  ntra: 'nuestra',
  nva: 'nueva',
  nvo: 'nuevo',
  nvos: 'nuevos',
  plza: 'plaza',
  ppe: 'principe',
  pque: 'parque',
  pso: 'paseo',
  pta: 'puerta',
  pte: 'puente',
  pza: 'plaza',
  rda: 'ronda',
  sra: 'senora',
  sta: 'santa',
  sto: 'santo',
});

/** Equivalent spellings of the numbers that occur in names. */
export const NUMBER_SPELLINGS: readonly (readonly string[])[] = [
  ['2', 'dos'],
  ['3', 'tres', 'iii'],
  ['4', 'cuatro'],
  ['12', 'doce', 'xii'],
  ['13', 'trece', 'xiii'],
  ['21', 'veintiuno', 'xxi'],
];
