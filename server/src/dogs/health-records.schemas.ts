import { z } from 'zod';
import { dateSchema, idSchema, longTextSchema } from '../common/common.schemas.js';
import { createBaseSchema } from '../common/lost-update.js';
import { HEALTH_RECORD_TYPES } from './health-record.entity.js';

const healthRecordTypeSchema = z.enum(HEALTH_RECORD_TYPES).meta({ id: 'HealthRecordType' });

export const dogHealthRecordSchema = z
  .object({
    id: idSchema,
    dogId: idSchema,
    type: healthRecordTypeSchema,
    date: z.iso.date(),
    validUntil: z.iso.date().nullable(),
    endDate: z.iso.date().nullable().describe('validUntil, or the end of one year for a vaccination without it.'),
    notes: z.string(),
  })
  .meta({ id: 'DogHealthRecord' });
export type DogHealthRecord = z.input<typeof dogHealthRecordSchema>;

export const healthRecordListSchema = z
  .object({ items: z.array(dogHealthRecordSchema) })
  .meta({ id: 'HealthRecordList' });
export type HealthRecordList = z.input<typeof healthRecordListSchema>;

export const healthRecordFieldsSchema = z
  .object({
    type: healthRecordTypeSchema,
    date: dateSchema,
    validUntil: dateSchema.nullable().default(null),
    notes: longTextSchema.default(''),
  })
  .refine(({ date, validUntil }) => validUntil === null || validUntil >= date, {
    path: ['validUntil'],
    error: 'VALID_UNTIL_BEFORE_DATE',
  })
  .meta({ id: 'HealthRecordFields' });
export type HealthRecordFields = z.output<typeof healthRecordFieldsSchema>;

export const healthRecordUpdateSchema = healthRecordFieldsSchema
  .safeExtend({ base: createBaseSchema(dogHealthRecordSchema.omit({ id: true, dogId: true, endDate: true }).shape) })
  .meta({ id: 'HealthRecordUpdate' });
export type HealthRecordUpdate = z.output<typeof healthRecordUpdateSchema>;
