import { once } from 'node:events';
import { createServer } from 'node:http';

import serveFile from 'serve-handler';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PREVIEW_PORT ?? 4173);
const SERVE_OPTIONS = {
  public: 'dev/dist',
  rewrites: [{ source: '**', destination: '/index.html' }],
};

export const PREVIEW_URL = `http://${HOST}:${PORT}`;

/** Serves the exported preview until the returned function is called. Playwright's global setup. */
export default async function startPreviewServer(): Promise<() => void> {
  const server = createServer((request, response) => serveFile(request, response, SERVE_OPTIONS));
  await once(server.listen(PORT, HOST), 'listening');
  return () => server.close();
}
