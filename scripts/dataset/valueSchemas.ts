import * as v from 'valibot';

/** Creates a string schema whose error message states `expectedFormat` instead of `pattern`. */
export function createPatternSchema(
  pattern: RegExp,
  expectedFormat: string,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.regex(pattern, (issue) => `Expected ${expectedFormat} but received ${issue.received}`),
  );
}

export const textSchema = createPatternSchema(/^[^\p{Cc}\uFFFD<>]+$/u, 'one line of plain text');
export const textListSchema = v.array(textSchema);
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** Bounds around the Madrid region, which reject swapped, unsigned and zero coordinates. */
export const latitudeSchema = v.pipe(v.number(), v.minValue(39), v.maxValue(42));
export const longitudeSchema = v.pipe(v.number(), v.minValue(-6), v.maxValue(-2));
