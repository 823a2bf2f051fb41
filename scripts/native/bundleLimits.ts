const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_BYTES = 5 * BYTES_PER_MB;
const MAX_ASSET_BYTES = 24 * BYTES_PER_MB;
const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|test|scripts)\/|\/node_modules\/(sql\.js|react-native-web)\//;

/** Its presence shows that the source paths have the form that the pattern expects. */
const APP_MODULE_PATH = '/src/App.tsx';

export interface BundleSummary {
  platform: string;
  /** Null when the bundle was not compiled to bytecode. */
  bytecodeBytes: number | null;
  assetBytes: number;
  /** From the source map: relative to the project directory, with a leading slash. */
  sourcePaths: string[];
}

export function formatMegabytes(bytes: number): string {
  return `${(bytes / BYTES_PER_MB).toFixed(2)} MB`;
}

function findSizeViolations(subject: string, bytes: number | null, maxBytes: number): string[] {
  return bytes !== null && bytes > maxBytes
    ? [`${subject} is ${formatMegabytes(bytes)}; expected at most ${formatMegabytes(maxBytes)}`]
    : [];
}

/** Returns one message per exceeded size limit and per development module in the bundle. */
export function findBundleViolations({
  platform,
  bytecodeBytes,
  assetBytes,
  sourcePaths,
}: BundleSummary): string[] {
  return [
    ...findSizeViolations('bytecode size', bytecodeBytes, MAX_BYTECODE_BYTES),
    ...findSizeViolations('asset size', assetBytes, MAX_ASSET_BYTES),
    ...(sourcePaths.includes(APP_MODULE_PATH) ? [] : [`source map lacks ${APP_MODULE_PATH}`]),
    ...sourcePaths
      .filter((sourcePath) => DEVELOPMENT_MODULE_PATTERN.test(sourcePath))
      .map((sourcePath) => `bundle contains the development module ${sourcePath}`),
  ].map((message) => `${platform}: ${message}`);
}
