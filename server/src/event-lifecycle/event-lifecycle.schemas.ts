import { z } from 'zod';
import { longTextSchema } from '../common/common.schemas.js';
import { localDateTimeSchema } from '../events/event-editor.schemas.js';

export const entriesReopeningSchema = z
  .object({ entryCloseLocal: localDateTimeSchema })
  .meta({ id: 'EntriesReopening' });
export type EntriesReopening = z.output<typeof entriesReopeningSchema>;

export const cancellationSchema = z.object({ reason: longTextSchema.min(1) }).meta({ id: 'Cancellation' });
export type Cancellation = z.output<typeof cancellationSchema>;
