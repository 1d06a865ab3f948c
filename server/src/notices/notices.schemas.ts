import { z } from 'zod';
import { idSchema, instantSchema, languageQuerySchema } from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { NOTICE_GROUPS } from './notice-types.js';

export const noticeListQuerySchema = pageQuerySchema.extend(languageQuerySchema.shape);
export type NoticeListQuery = z.output<typeof noticeListQuerySchema>;

const noticeSchema = z
  .object({
    id: idSchema,
    category: z.enum(NOTICE_GROUPS).meta({ id: 'NoticeGroup' }),
    title: z.string(),
    body: z.string(),
    path: z.string().describe("The app route of the notice's subject."),
    isRead: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notice' });

export const noticePageSchema = createPageSchema(noticeSchema).meta({ id: 'NoticePage' });
export type NoticePage = z.input<typeof noticePageSchema>;

export const unreadNoticeCountSchema = z.object({ count: z.int() }).meta({ id: 'UnreadNoticeCount' });
export type UnreadNoticeCount = z.input<typeof unreadNoticeCountSchema>;
