import Metro from 'metro';

import {
  BUNDLE_PATH,
  exitWithError,
  getConfiguredPort,
  loadMetroConfig,
  startPreviewServer,
} from './previewServer';

/** Each reload of the page takes the current source from Metro. */
async function serveDevelopmentBuild(): Promise<void> {
  const port = getConfiguredPort();
  const {metroServer} = await Metro.createConnectMiddleware(
    await loadMetroConfig(),
    {watch: true},
  );
  const {url} = await startPreviewServer(port, (request, response) => {
    request.url = `${BUNDLE_PATH}?platform=web&dev=true&inlineSourceMap=false`;
    metroServer.processRequest(request, response, () =>
      response.writeHead(404).end(),
    );
  });

  console.log('Bundling. The first run takes about a minute.');
  const response = await fetch(new URL(BUNDLE_PATH, url));
  if (!response.ok) {
    console.error(await response.text());
  }
  console.log(`Handball Referee Watch: ${url}`);
}

serveDevelopmentBuild().catch(exitWithError);
