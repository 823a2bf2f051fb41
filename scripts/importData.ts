import { readImportSettings } from './importer/importSettings';
import { runImport } from './importer/runImport';
import { runCommand } from './runCommand';

runCommand(() => {
  console.log(runImport(process.argv.slice(2), readImportSettings()));
});
