import { parse, type Info } from 'csv-parse/sync';
import * as v from 'valibot';

import { prefixErrors, readTextFile } from '../dataset/readInputFile';

interface ParsedRow {
  record: Record<string, string>;
  info: Info;
}

function validateHeader(header: string[], requiredColumns: string[]): string[] {
  for (const column of requiredColumns) {
    if (!header.includes(column)) {
      throw new Error(
        `missing column "${column}" in the comma-separated header, which starts with ` +
          JSON.stringify(header[0].slice(0, 40)),
      );
    }
    if (header.indexOf(column) !== header.lastIndexOf(column)) {
      throw new Error(`duplicate column "${column}" in the header`);
    }
  }
  return header;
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
      columns: (header: string[]) => validateHeader(header, Object.keys(columns)),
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
