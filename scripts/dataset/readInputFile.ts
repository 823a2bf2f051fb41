import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';
import * as v from 'valibot';

/** Returns the UTF-8 text of `filePath` in NFC, without a byte order mark or no-break spaces. */
export function readTextFile(filePath: string): string {
  if (!existsSync(filePath)) {
    throw new Error(`${filePath}: file not found`);
  }
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) {
    throw new Error(`${filePath}: invalid encoding; save the file as UTF-8`);
  }
  return new TextDecoder().decode(bytes).normalize('NFC').replaceAll('\u00A0', ' ');
}

/** Runs `action`, and rethrows its error as one line that starts with `location`. */
export function prefixErrors<Result>(location: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    throw new Error(`${location}: ${(error as Error).message.replace(/\s+/g, ' ')}`, {
      cause: error,
    });
  }
}

/** Reads and validates a JSON file. An error names the file, the property path and the value. */
export function readJsonFile<Schema extends v.GenericSchema>(
  filePath: string,
  schema: Schema,
): v.InferOutput<Schema> {
  const text = readTextFile(filePath);
  return prefixErrors(filePath, () => {
    const result = v.safeParse(schema, JSON.parse(text), { abortEarly: true });
    if (!result.success) {
      const [issue] = result.issues;
      throw new Error(`property ${v.getDotPath(issue) ?? '(root)'}: ${issue.message}`);
    }
    return result.output;
  });
}
