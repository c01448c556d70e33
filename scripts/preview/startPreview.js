import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runExpo } from '../runExpo.js';

const MIME_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'lapidarium-preview-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

async function serveDirectory(directory) {
  const server = createServer(async (request, response) => {
    // The URL parser resolves "..", so pathname stays inside the directory.
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    const filePath = path.join(directory, pathname === '/' ? 'index.html' : pathname);
    const content = await readFile(filePath).catch(() => null);
    const mimeType = MIME_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(content ? 200 : 404, { 'Content-Type': mimeType }).end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

/**
 * Builds the static preview and serves it on a free loopback port. Returns `{ url, stop }`.
 * Without `buildDirectory` the build is temporary.
 */
export async function startPreview({ buildDirectory, skipBuild = false } = {}) {
  const directory = buildDirectory ?? createTemporaryDirectory();
  if (!skipBuild) {
    const outputArgs = ['--output-dir', path.resolve(directory)];
    await runExpo(['export', '--platform', 'web', '--no-minify', ...outputArgs, 'dev']);
  }
  const server = await serveDirectory(directory);

  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
