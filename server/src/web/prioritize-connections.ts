import type { FastifyInstance } from 'fastify';

/** The default of 511 overflows when an event's followers reconnect at once, and a dropped attempt waits for seconds. */
export const CONNECTION_BACKLOG = 4096;

/**
 * Defers requests while connections wait in the listen backlog, for at most `maxConnectionCount` connections at a time.
 *
 * Node.js accepts one connection per event loop iteration (https://github.com/nodejs/node/issues/57364). Under load
 * an iteration handles hundreds of requests, so the backlog would drain too slowly, and its clients would time out.
 */
export function prioritizeConnections(
  fastify: Pick<FastifyInstance, 'server' | 'addHook'>,
  maxConnectionCount: number,
): void {
  const deferredRequests: (() => void)[] = [];
  /** The connections accepted since the deferral began, or 0 while requests are not deferred. */
  let acceptedCount = 0;

  /** An iteration that accepts nothing means that the backlog is empty. */
  function resumeWhenBacklogIsEmpty(previousAcceptedCount: number): void {
    if (acceptedCount > previousAcceptedCount && acceptedCount < maxConnectionCount) {
      setImmediate(resumeWhenBacklogIsEmpty, acceptedCount);
      return;
    }
    acceptedCount = 0;
    for (const resumeRequest of deferredRequests.splice(0)) resumeRequest();
  }

  fastify.server.on('connection', () => {
    if (acceptedCount === 0) setImmediate(resumeWhenBacklogIsEmpty, 0);
    acceptedCount++;
  });
  fastify.addHook('onRequest', (_request, _reply, done) => {
    if (acceptedCount > 0) deferredRequests.push(done);
    else done();
  });
}
