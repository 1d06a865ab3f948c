import { z } from 'zod';
import {
  countrySchema,
  dateSchema,
  idSchema,
  lineSchema,
  longTextSchema,
  nameSchema,
  timeZoneSchema,
} from '../common/common.schemas.js';

export const versionSchema = z.int().min(0);

/** `HH:mm` at the venue. */
export const localTimeSchema = z.iso.time({ precision: -1 });

/** `yyyy-MM-ddTHH:mm` in the event's time zone. */
export const localDateTimeSchema = z.string().refine((value) => {
  const [date, time] = [value.slice(0, 10), value.slice(11)];
  return value[10] === 'T' && dateSchema.safeParse(date).success && localTimeSchema.safeParse(time).success;
});

const eventFieldsShape = {
  federationId: idSchema,
  title: nameSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  venue: nameSchema,
  country: countrySchema,
  region: nameSchema,
  timeZone: timeZoneSchema,
  entryCloseLocal: localDateTimeSchema,
  description: longTextSchema,
  contact: lineSchema,
};

export const eventFieldsSchema = z.object(eventFieldsShape).meta({ id: 'EventFields' });
export type EventFields = z.output<typeof eventFieldsSchema>;

export const eventUpdateSchema = z.object({ ...eventFieldsShape, version: versionSchema }).meta({ id: 'EventUpdate' });
export type EventUpdate = z.output<typeof eventUpdateSchema>;

export const timeZoneListSchema = z.object({ items: z.array(z.string()) }).meta({ id: 'TimeZoneList' });
export type TimeZoneList = z.input<typeof timeZoneListSchema>;

export const eventDuplicationSchema = z
  .object({ title: nameSchema, startDate: dateSchema })
  .meta({ id: 'EventDuplication' });
export type EventDuplication = z.output<typeof eventDuplicationSchema>;
