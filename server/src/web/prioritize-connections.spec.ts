import { type AddressInfo, connect } from 'node:net';
import { text } from 'node:stream/consumers';
import createFastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { prioritizeConnections } from './prioritize-connections.js';

const CONNECTION_COUNT = 50;

/** Opens every connection at once, and returns how many were accepted before the first one's request was handled. */
async function countConnectionsBeforeRequest(maxConnectionCount: number): Promise<number> {
  const fastify = createFastify({ forceCloseConnections: true });
  let acceptedCount = 0;
  fastify.server.on('connection', () => acceptedCount++);
  prioritizeConnections(fastify, maxConnectionCount);
  fastify.get('/', () => String(acceptedCount));
  await fastify.listen({ host: '127.0.0.1', port: 0 });

  const { port } = fastify.server.address() as AddressInfo;
  const sockets = Array.from({ length: CONNECTION_COUNT }, () => connect(port, '127.0.0.1'));
  onTestFinished(async () => {
    for (const socket of sockets) socket.destroy();
    await fastify.close();
  });
  sockets[0]!.write('GET / HTTP/1.0\r\n\r\n');
  return Number((await text(sockets[0]!)).split('\r\n').at(-1));
}

it('accepts the waiting connections before it handles a request', async () => {
  expect(await countConnectionsBeforeRequest(100)).toBe(CONNECTION_COUNT);
});

it('handles a request although more connections than the limit are waiting', async () => {
  expect(await countConnectionsBeforeRequest(10)).toBeLessThan(CONNECTION_COUNT);
});
