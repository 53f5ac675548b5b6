import {exitWithError, getConfiguredPort} from './previewServer';
import {startProductionServer} from './productionServer';

async function serveProductionBuild(): Promise<void> {
  const port = getConfiguredPort();
  console.log('Building the production bundle.');
  const {url} = await startProductionServer(port);
  console.log(`Handball Referee Watch: ${url}`);
}

serveProductionBuild().catch(exitWithError);
