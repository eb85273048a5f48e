import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../apps/mobile/dev/browser');

/** Builds the browser preview and serves it on a free loopback port. */
export async function servePreview() {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stopServer: () => server.close() };
}
