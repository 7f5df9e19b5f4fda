import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { channelFile } from './channel';
import { tone, TONE_BYTES_PER_SECOND } from './tone';

/** A tone of this length, which may be cut off part of the way; a 404; or no answer at all. */
type Answer = { seconds: number; dropsAt?: number } | 'missing' | 'hung';

interface StreamHost {
  /** Decides each request by the address that the app asked for. A channel gets a blank video instead of a tone. */
  answer: (address: string) => Answer;
  requested: string[];
  close: () => void;
}

const ANY_ORIGIN = { 'access-control-allow-origin': '*', 'cache-control': 'no-store' };

function respond(request: IncomingMessage, response: ServerResponse, address: string, answer: Answer) {
  if (answer === 'hung') return;
  if (answer === 'missing') return void response.writeHead(404, ANY_ORIGIN).end('Not found');

  const { type, bytes: file } = channelFile(address) ?? { type: 'audio/wav', bytes: tone(answer.seconds) };
  const from = Number(/bytes=(\d+)/.exec(request.headers.range ?? '')?.[1] ?? 0);
  const cut = answer.dropsAt === undefined ? file.length : answer.dropsAt * TONE_BYTES_PER_SECOND;
  response.writeHead(request.headers.range ? 206 : 200, {
    ...ANY_ORIGIN,
    'content-type': type,
    'accept-ranges': 'bytes',
    'content-length': file.length - from,
    'content-range': `bytes ${from}-${file.length - 1}/${file.length}`,
  });
  if (cut === file.length) response.end(file.subarray(from));
  else response.write(file.subarray(from, cut), () => response.socket?.end());
}

/** Sends every https request of the page to a server on loopback, so that none reaches a real host. */
export async function standInForStreamHosts(page: Page): Promise<StreamHost> {
  const server = createServer((request, response) => {
    // The path begins with the host that was asked for.
    const address = `https:/${request.url}`;
    host.requested.push(address);
    respond(request, response, address, host.answer(address));
  });
  const host: StreamHost = {
    answer: () => ({ seconds: 60 }),
    requested: [],
    close: () => server.close().closeAllConnections(),
  };

  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await page.route(/^https:/, (route) => {
    const location = route.request().url().replace('https:/', origin);
    return route.fulfill({ status: 302, headers: { ...ANY_ORIGIN, location } });
  });
  return host;
}
