import Metro from 'metro';

import {
  loadMetroConfig,
  startPreviewServer,
  type PreviewServer,
} from './previewServer';

/** Builds the minified bundle once and serves it. Port 0 takes a free port. */
export async function startProductionServer(
  port: number,
): Promise<PreviewServer> {
  const {code} = await Metro.runBuild(await loadMetroConfig(), {
    entry: 'dev/index.tsx',
    platform: 'web',
    dev: false,
    minify: true,
  });
  return startPreviewServer(port, (_request, response) => {
    response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
    response.end(code);
  });
}
