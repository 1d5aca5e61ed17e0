import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import isolationHeaders from './isolation-headers.json';

/** Serves the export in dist/preview on localhost. Port 0 takes any free one. */
export async function servePreview(port = 0): Promise<{ server: Server; url: string }> {
  const serveFile = sirv(path.join(__dirname, '../dist/preview'), {
    single: true,
    etag: true,
    setHeaders: (response) => response.setHeaders(new Headers(isolationHeaders)),
  });
  const server = createServer(serveFile).listen(port, 'localhost');
  await once(server, 'listening');
  return { server, url: `http://localhost:${(server.address() as AddressInfo).port}` };
}
