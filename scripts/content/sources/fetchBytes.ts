import http from 'node:http';
import https from 'node:https';

/** A file's bytes, or the reason why there are none. A slow download may go on for as long as data keeps coming. */
export function fetchBytes(url: string, patienceMs: number): Promise<Buffer | string> {
  return new Promise((resolve) => {
    const fail = (error: Error) => resolve(error.message || 'no connection');
    // Each file gets its own connection: the host closes a kept one while the build is busy with other steps.
    const options = { agent: false, timeout: patienceMs };
    const request = (url.startsWith('https:') ? https : http).get(url, options, (response) => {
      const chunks: Buffer[] = [];
      response.on('data', (chunk: Buffer) => chunks.push(chunk));
      response.on('error', fail);
      response.on('end', () =>
        resolve(response.statusCode === 200 ? Buffer.concat(chunks) : `HTTP ${response.statusCode}`),
      );
    });
    request.on('timeout', () => request.destroy(new Error('no answer')));
    request.on('error', fail);
  });
}
