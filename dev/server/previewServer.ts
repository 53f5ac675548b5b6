import {
  createServer,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import path from 'node:path';

import Metro from 'metro';
import sirv from 'sirv';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const HOST = '127.0.0.1';
const DEFAULT_PORT = 8090;

/** The page requests this path from both the development and the production server. */
export const BUNDLE_PATH = '/dev/index.bundle';

export type RequestHandler = (
  request: IncomingMessage,
  response: ServerResponse,
) => void;

export function loadMetroConfig(): ReturnType<typeof Metro.loadConfig> {
  return Metro.loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'dev/metro.config.js'),
  });
}

export function getConfiguredPort(): number {
  const {PORT} = process.env;
  if (PORT && !(/^\d+$/.test(PORT) && Number(PORT) <= 65535)) {
    throw new Error(
      `PORT must be an integer from 0 to 65535, received "${PORT}"`,
    );
  }
  return PORT ? Number(PORT) : DEFAULT_PORT;
}

export interface PreviewServer {
  url: string;
  server: Server;
}

/** Serves the page and the app's assets, and passes the bundle's request to `handleBundle`. */
export async function startPreviewServer(
  port: number,
  handleBundle: RequestHandler,
): Promise<PreviewServer> {
  const servePage = sirv(path.join(PROJECT_DIRECTORY, 'dev/public'), {
    dev: true,
  });
  const serveAssets = sirv(path.join(PROJECT_DIRECTORY, 'src/assets'), {
    dev: true,
  });
  const server = createServer((request, response) => {
    if (request.url?.startsWith(BUNDLE_PATH)) {
      handleBundle(request, response);
    } else {
      servePage(request, response, () => serveAssets(request, response));
    }
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    server,
    url: `http://${HOST}:${(server.address() as AddressInfo).port}/`,
  };
}

export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
