import { Notice } from '../../src/notices/notice.entity.js';
import { type AccessRules, SIGNED_IN } from './access-rule.js';

export default {
  listNotices: { allowed: SIGNED_IN, createRequest: () => ({ query: { language: 'en' } }) },
  getUnreadNoticeCount: { allowed: SIGNED_IN },
  markAllNoticesRead: { allowed: SIGNED_IN },
  markNoticeRead: {
    allowed: ['handler'],
    createRequest: async ({ server, factories, users }) => {
      const notice = await factories.insertRecord(Notice, {
        userId: users.handler.id,
        type: 'passkey_added',
        params: {},
        createdAt: server.clock.now(),
      });
      return { params: { id: notice.id } };
    },
  },
} satisfies AccessRules;
