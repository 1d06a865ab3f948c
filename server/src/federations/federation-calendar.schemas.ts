import { z } from 'zod';
import { dateSchema, idSchema, monthSchema } from '../common/common.schemas.js';

export const calendarQuerySchema = z.object({ month: monthSchema });
export type CalendarQuery = z.output<typeof calendarQuerySchema>;

const sanctionedEventSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    startDate: dateSchema,
    endDate: dateSchema,
    venue: z.string(),
    region: z.string(),
    clubName: z.string(),
    isCancelled: z.boolean(),
    sanctionRevocationReason: z.string().nullable(),
    clashes: z
      .array(z.object({ title: z.string(), startDate: dateSchema, endDate: dateSchema }))
      .describe('The other sanctioned events that share a day and the region with this one.'),
  })
  .meta({ id: 'SanctionedEvent' });
export type SanctionedEvent = z.input<typeof sanctionedEventSchema>;

export const federationCalendarSchema = z
  .object({ items: z.array(sanctionedEventSchema) })
  .meta({ id: 'FederationCalendar' });
export type FederationCalendar = z.input<typeof federationCalendarSchema>;
