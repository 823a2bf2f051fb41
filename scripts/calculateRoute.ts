import { loadBundledNetwork } from './database/bundledDatabase';
import { getRouteOutput } from './route/getRouteOutput';
import { runCommand } from './runCommand';

runCommand(async () => {
  console.log(getRouteOutput(await loadBundledNetwork(), process.argv.slice(2)));
});
