import { parse, type Info } from 'csv-parse/sync';
import * as v from 'valibot';

import { prefixErrors, readTextFile } from '../dataset/readInputFile';

interface ParsedRow {
  record: Record<string, string>;
  info: Info;
}

const HEADER_EXCERPT_LENGTH = 40;

/** Returns `header` with each required column, matched in any letter case, under its given name. */
function resolveHeader(header: string[], requiredColumns: string[]): string[] {
  const names = header.map(
    (name) => requiredColumns.find((column) => column.toLowerCase() === name.toLowerCase()) ?? name,
  );
  for (const column of requiredColumns) {
    if (!names.includes(column)) {
      throw new Error(
        `missing column "${column}" in the comma-separated header, whose first cell is ` +
          JSON.stringify(header[0].slice(0, HEADER_EXCERPT_LENGTH)),
      );
    }
    if (names.indexOf(column) !== names.lastIndexOf(column)) {
      throw new Error(`duplicate column "${column}" in the header`);
    }
  }
  return names;
}

/**
 * Reads the given `columns` of a non-empty UTF-8 CSV file, and ignores any others.
 * An error names the file, the line, the column and the value.
 */
export function readCsvFile<Columns extends v.ObjectEntries>(
  filePath: string,
  columns: Columns,
): v.InferOutput<v.ObjectSchema<Columns, undefined>>[] {
  const text = readTextFile(filePath);
  const rowSchema = v.object(columns);
  return prefixErrors(filePath, () => {
    const rows = parse<ParsedRow>(text, {
      columns: (header: string[]) => resolveHeader(header, Object.keys(columns)),
      record_delimiter: ['\r\n', '\n', '\r'],
      info: true,
      trim: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    });
    if (rows.length === 0) {
      throw new Error('no data rows');
    }
    return rows.map(({ record, info }) => {
      const result = v.safeParse(rowSchema, record, { abortEarly: true });
      if (!result.success) {
        const [issue] = result.issues;
        throw new Error(`line ${info.lines}, column "${v.getDotPath(issue)}": ${issue.message}`);
      }
      return result.output;
    });
  });
}
