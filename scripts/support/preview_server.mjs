import {execSync} from 'node:child_process';
import {once} from 'node:events';
import http from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import {PROJECT_DIRECTORY} from './run_command.mjs';

/** Serves `directory` on a free loopback port. */
export async function serveDirectory(directory) {
  const server = http.createServer(sirv(directory, {etag: true}));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/**
 * Builds and serves the production preview. GALPI_PREVIEW_URL names a preview
 * that is already running, and skips the build.
 */
export async function startPreviewServer() {
  if (process.env.GALPI_PREVIEW_URL) {
    return {url: process.env.GALPI_PREVIEW_URL, close: () => {}};
  }
  execSync('npm run build:preview', {cwd: PROJECT_DIRECTORY, stdio: 'inherit'});
  return serveDirectory(path.join(PROJECT_DIRECTORY, 'dev/dist'));
}
