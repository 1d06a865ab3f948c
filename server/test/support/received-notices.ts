import { Notice } from '../../src/notices/notice.entity.js';
import type { TestServer } from './test-server.js';

/** Returns the type and parameters of every notice that `user` has received. */
export async function listReceivedNotices(server: TestServer, user: { id: string }) {
  const notices = await server.manager.findBy(Notice, { userId: user.id });
  return notices.map(({ type, params }) => ({ type, params }));
}

export async function listNoticeTypes(server: TestServer, userId: string) {
  return (await listReceivedNotices(server, { id: userId })).map((notice) => notice.type);
}
