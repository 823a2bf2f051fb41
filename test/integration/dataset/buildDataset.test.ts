import { readBundledDatabase } from '../../../scripts/database/bundledDatabase';
import { serializeDataset } from '../../../scripts/database/serializeDataset';
import { buildDataset } from '../../../scripts/dataset/buildDataset';
import { buildTransfers } from '../../../scripts/dataset/buildTransfers';
import { readCuratedData } from '../../../scripts/dataset/curatedData';
import { readImportedData } from '../../../scripts/dataset/importedData';
import { validateCuratedReferences } from '../../../scripts/dataset/validateCuratedReferences';
import { readImportSettings } from '../../../scripts/importer/importSettings';

describe('dataset build', () => {
  it('matches the bundled metro.db (run `npm run data:build` after a change to data/)', async () => {
    const expectedBytes = await serializeDataset(buildDataset());

    expect(Buffer.compare(readBundledDatabase(), expectedBytes)).toBe(0);
  });

  it('has imported every registered station id', () => {
    const registeredIds = Object.keys(readImportSettings().stationIds.crtmIdsByStationId);

    expect(readImportedData().stations.map((station) => station.id)).toEqual(registeredIds);
  });

  it('rejects a correction for an unknown station', () => {
    const curated = readCuratedData();
    curated.stations.unconfirmedLifts.stationIds.push('atlantis');

    expect(() => validateCuratedReferences(curated, readImportedData())).toThrow(
      'stations.json: "atlantis"',
    );
  });

  it('rejects an interchange without a platform distance', () => {
    const { lines, platformDistances } = readImportedData();
    const distances = platformDistances.filter((distance) => distance.fromStationId !== 'goya');

    expect(() => buildTransfers(lines, distances, readCuratedData().transfers)).toThrow(
      'No platform distance between line 2 at "goya" and line 4 at "goya"',
    );
  });
});
