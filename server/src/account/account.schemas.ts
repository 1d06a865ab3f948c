import { z } from 'zod';
import { idSchema } from '../common/common.schemas.js';

const blockingClubSchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'DeletionBlockingClub' });
export type BlockingClub = z.input<typeof blockingClubSchema>;

export const deletionCheckSchema = z
  .object({ blockingClubs: z.array(blockingClubSchema).describe('The clubs whose only admin is the user.') })
  .meta({ id: 'AccountDeletionCheck' });
export type DeletionCheck = z.input<typeof deletionCheckSchema>;
