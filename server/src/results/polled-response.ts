import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { HttpStatus } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

export interface SerializedBody {
  json: Buffer;
  gzip: Buffer;
}

export interface PolledResponse {
  etag: string;
  getBody: () => SerializedBody | Promise<SerializedBody>;
}

/** Synchronous, because for bodies this small a round trip to the thread pool costs more than the compression. */
export function compressJson(text: string): SerializedBody {
  const json = Buffer.from(text);
  return { json, gzip: gzipSync(json) };
}

/** For a body that differs per viewer, and so has no shared revision: its ETag is the hash of its JSON. */
export function createHashedResponse(body: object): PolledResponse {
  const json = JSON.stringify(body);
  return { etag: `W/"${hash('sha1', json, 'base64url')}"`, getBody: () => compressJson(json) };
}

export async function sendPolledResponse(reply: FastifyReply, { etag, getBody }: PolledResponse): Promise<void> {
  const { 'if-none-match': knownEtags, 'accept-encoding': acceptedEncodings } = reply.request.headers;
  const cacheHeaders = { 'cache-control': 'private, no-cache', etag, vary: 'Accept-Encoding' };
  if (knownEtags?.includes(etag)) {
    reply.status(HttpStatus.NOT_MODIFIED).headers(cacheHeaders).send();
    return;
  }
  const body = await getBody();
  reply.headers(cacheHeaders).type('application/json; charset=utf-8');
  if (acceptedEncodings?.includes('gzip')) reply.header('content-encoding', 'gzip').send(body.gzip);
  else reply.send(body.json);
}
