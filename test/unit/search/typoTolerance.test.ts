import fc from 'fast-check';

import { getLeadingPairs, startsWithinOneEdit } from '@/services/search/typoTolerance';

import { listSingleEdits } from '../../support/singleEdits';

const ALPHABET = [...'abc'];
const PROPERTY_OPTIONS = { seed: 20270112, numRuns: 1000 };
const textArbitrary = fc.string({ unit: fc.constantFrom(...ALPHABET), minLength: 3, maxLength: 6 });

test('startsWithinOneEdit agrees with trying every single edit', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, prefix) => {
      const expected = listSingleEdits(prefix, ALPHABET).some((edit) => text.startsWith(edit));
      expect(startsWithinOneEdit(text, prefix)).toBe(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a text shares a leading pair with every prefix within one edit', () => {
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (text, prefix) => {
      fc.pre(startsWithinOneEdit(text, prefix));
      return getLeadingPairs(text).some((pair) => getLeadingPairs(prefix).includes(pair));
    }),
    PROPERTY_OPTIONS,
  );
});
