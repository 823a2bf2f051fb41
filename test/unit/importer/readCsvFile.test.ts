import path from 'node:path';

import { textSchema } from '../../../scripts/dataset/valueSchemas';
import { latitudeCell } from '../../../scripts/importer/cellSchemas';
import { readCsvFile } from '../../../scripts/importer/readCsvFile';
import { runInDirectory } from '../../support/sourceDirectory';

const readStops = (content) =>
  runInDirectory({ 'stops.csv': content }, (directory) =>
    readCsvFile(path.join(directory, 'stops.csv'), { name: textSchema, lat: latitudeCell }),
  );

describe('readCsvFile', () => {
  it.each([
    ['a byte order mark', '\uFEFFname,lat\nEl Río,40.4\n'],
    ['mixed line endings', 'name,lat\nEl Río,40.4\r\n'],
    ['blank rows', '\nname,lat\n\n,\nEl Río,40.4\n\n'],
    ['padded cells', 'name , lat\n El Río , 40.4 \n'],
    ['reordered and additional columns', 'lat,note,name\n40.4,"a, b",El Río\n'],
    ['an upper-case header', 'NAME,LAT\nEl Río,40.4\n'],
    ['an exponent', 'name,lat\nEl Río,4.04E+01\n'],
    ['decomposed accents', 'name,lat\nEl Río,40.4\n'.normalize('NFD')],
    ['no-break spaces', 'name,lat\nEl\u00A0Río,40.4\n'],
  ])('reads a file with %s', (_description, content) => {
    expect(readStops(content)).toEqual([{ name: 'El Río', lat: 40.4 }]);
  });

  it.each([
    ['a missing file', null, 'stops.csv: file not found'],
    ['a missing column', 'name\nAlba\n', 'stops.csv: missing column "lat"'],
    ['a duplicate column', 'name,lat,lat\nAlba,40,41\n', 'duplicate column "lat"'],
    ['another delimiter', 'name;lat\nAlba;40\n', /comma-separated header.*"name;lat"/],
    ['a header without rows', 'name,lat\n', 'stops.csv: no data rows'],
    ['a truncated row', 'name,lat\nAlba,40\nBrisa\n', /stops\.csv: .*line 3/],
    ['Latin-1 text', Buffer.from('name,lat\nRío,40\n', 'latin1'), 'save the file as UTF-8'],
    ['a decimal comma', 'name,lat\nAlba,"40,4"\n', /stops\.csv: line 2, column "lat": .*"40,4"/],
    ['markup in a text', 'name,lat\n<b>Alba</b>,40\n', /line 2, column "name": .*<b>/],
    ['an empty number', 'name,lat\nAlba,\n', /line 2, column "lat": .*""/],
    ['a latitude outside the region', 'name,lat\nAlba,-3.7\n', /column "lat": .*-3\.7/],
  ])('rejects %s', (_description, content, expectedMessage) => {
    expect(() => readStops(content)).toThrow(expectedMessage);
  });
});
