import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveFiles from 'serve-handler';

export interface Site {
  url: string;
  close: () => void;
}

/** Serves a web export on loopback, with a single-page fallback. Port 0 picks a free one. */
export function serveSite(folder: string, port = 0): Promise<Site> {
  const options = { public: folder, etag: true, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = createServer((request, response) => void serveFiles(request, response, options));
  return new Promise((resolve) => {
    server.listen(port, '127.0.0.1', () => {
      resolve({ url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() });
    });
  });
}
