import { findBundleViolations } from '../../../scripts/native/bundleLimits';

const summaryAtLimits = {
  platform: 'ios',
  bytecodeBytes: 5_000_000,
  assetBytes: 24_000_000,
  sourcePaths: ['/src/App.tsx', '/node_modules/library/dev/index.js'],
};

test('a bundle at the size limits passes', () => {
  expect(findBundleViolations(summaryAtLimits)).toEqual([]);
});

test.each([
  [{ bytecodeBytes: 5_100_000 }, 'ios: bytecode size is 5.10 MB; expected at most 5.00 MB'],
  [{ assetBytes: 25_000_000 }, 'ios: asset size is 25.00 MB; expected at most 24.00 MB'],
  [{ sourcePaths: [] }, 'ios: source map lacks /src/App.tsx'],
])('%j is reported', (changes, expectedMessage) => {
  expect(findBundleViolations({ ...summaryAtLimits, ...changes })).toEqual([expectedMessage]);
});

test.each([
  '/dev/memoryStorage.ts',
  '/node_modules/sql.js/dist/sql-wasm-inline.js',
  '/node_modules/react-native-web/dist/index.js',
])('the development module %s is reported', (sourcePath) => {
  const sourcePaths = [...summaryAtLimits.sourcePaths, sourcePath];

  expect(findBundleViolations({ ...summaryAtLimits, sourcePaths })).toEqual([
    expect.stringContaining(sourcePath),
  ]);
});
