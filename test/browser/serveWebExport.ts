// Serves dev/dist. `expo serve` answers 404 to deep links, which must fall back to index.html.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { appPort, appUrl } from './environment';

const EXPORT_DIRECTORY = path.resolve('dev/dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.svg': 'image/svg+xml',
};

createServer((request, response) => {
  const requestedPath = path.join(EXPORT_DIRECTORY, new URL(request.url ?? '/', appUrl).pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
  response.writeHead(200, {
    'Cache-Control': 'max-age=3600',
    'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  });
  createReadStream(filePath).pipe(response);
}).listen(appPort, 'localhost');
