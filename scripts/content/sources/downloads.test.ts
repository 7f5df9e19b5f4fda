import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { obtain } from './downloads';

// The SHA-256 of "abc", from FIPS 180-2.
const ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const pin = { repository: 'owner/name', commit: 'c0ffee', files: { 'data/a.json': ABC } };

let folder, server, places, requested, answer;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  folder = mkdtempSync(join(tmpdir(), 'downloads-'));
  requested = [];
  answer = (response) => response.end('abc');
  server = createServer((request, response) => {
    requested.push(request.url);
    answer(response);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  places = { cache: join(folder, 'cache'), mirror: join(folder, 'mirror'), baseUrl, patienceMs: 20_000 };
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
  rmSync(folder, { recursive: true });
});

function putInMirror(text) {
  mkdirSync(join(places.mirror, 'owner/name/c0ffee/data'), { recursive: true });
  writeFileSync(join(places.mirror, 'owner/name/c0ffee/data/a.json'), text);
}

const obtainedText = async () => (await obtain(pin, places)).files.get('data/a.json').toString();

test('downloads a file once, and then reads it from the cache', async () => {
  expect(await obtainedText()).toBe('abc');
  expect(await obtainedText()).toBe('abc');
  expect(requested).toEqual(['/owner/name/c0ffee/data/a.json']);
});

test('asks no host for a file that the mirror has', async () => {
  putInMirror('abc');
  expect(await obtainedText()).toBe('abc');
  expect(requested).toEqual([]);
});

test('does not count on a connection staying open', async () => {
  const used = new Set();
  answer = (response) =>
    used.has(response.socket) ? response.destroy() : used.add(response.socket) && response.end('abc');
  await obtainedText();
  rmSync(places.cache, { recursive: true });
  expect(await obtainedText()).toBe('abc');
});

test('a wrong hash in the mirror fails', async () => {
  putInMirror('abd');
  await expect(obtain(pin, places)).rejects.toThrow('the lock file pins');
});

test('a wrong hash from the host fails, and is not cached', async () => {
  answer = (response) => response.end('abd');
  await expect(obtain(pin, places)).rejects.toThrow('the lock file pins');
  expect(existsSync(places.cache)).toBe(false);
});

test.each([
  ['refuses', (response) => response.writeHead(404).end()],
  ['hangs up', (response) => response.destroy()],
  ['never answers', () => undefined],
  ['stalls half-way', (response) => response.write('a')],
])('gives up on the whole set when the host %s', async (_, failure) => {
  answer = failure;
  const files = Object.fromEntries(Array.from({ length: 50 }, (_, at) => [`${at}.json`, ABC]));
  const download = await obtain({ ...pin, files }, { ...places, patienceMs: 100 });
  expect(download).toEqual({ missing: expect.stringContaining('owner/name could not be downloaded') });
  expect(requested.length).toBeLessThan(10);
});
