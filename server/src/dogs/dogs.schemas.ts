import { z } from 'zod';
import { dateSchema, idSchema, nameSchema, sizeCategorySchema } from '../common/common.schemas.js';
import { createBaseSchema } from '../common/lost-update.js';
import { HEIGHT_RANGE_CM, MICROCHIP_PATTERN } from '../domain/dogs.js';
import { removeDigitSeparators } from '../domain/user-text.js';
import { SEXES } from './dog.entity.js';

const sexSchema = z.enum(SEXES).meta({ id: 'DogSex' });

export const dogProfileSchema = z.object({
  id: idSchema,
  name: z.string(),
  breed: z.string(),
  sex: sexSchema,
  birthDate: z.iso.date(),
  microchip: z.string(),
  heightCm: z.number(),
  sizeCategory: sizeCategorySchema,
  photoUrl: z.string().nullable().describe("Relative to the API's base URL."),
  vaccinationEndDate: z.iso.date().nullable().describe('The latest end date of a vaccination; it may have passed.'),
});
export type DogProfile = z.input<typeof dogProfileSchema>;

export const ownDogSchema = dogProfileSchema
  .extend({
    licenseStatus: z
      .enum(['approved', 'pending', 'none'])
      .describe('The best status among the licenses that have not expired.'),
    hasFutureEntries: z.boolean().describe('When true, the size category is locked and deletion is refused.'),
    isMicrochipLocked: z.boolean(),
  })
  .meta({ id: 'OwnDog' });
export type OwnDog = z.input<typeof ownDogSchema>;

export const ownDogListSchema = z.object({ items: z.array(ownDogSchema) }).meta({ id: 'OwnDogList' });
export type OwnDogList = z.input<typeof ownDogListSchema>;

const dogFields = {
  name: nameSchema,
  breed: nameSchema,
  sex: sexSchema,
  birthDate: dateSchema,
  microchip: z.string().overwrite(removeDigitSeparators).regex(MICROCHIP_PATTERN, { error: 'MICROCHIP_INVALID' }),
  heightCm: z.number().min(HEIGHT_RANGE_CM.min).max(HEIGHT_RANGE_CM.max),
  sizeCategory: sizeCategorySchema,
};

export const newDogSchema = z.object(dogFields).meta({ id: 'NewDog' });
export type NewDog = z.output<typeof newDogSchema>;

export const dogChangesSchema = z
  .object({ ...dogFields, shouldRemovePhoto: z.boolean() })
  .partial()
  .extend({
    base: createBaseSchema(dogProfileSchema.omit({ id: true, photoUrl: true, vaccinationEndDate: true }).shape),
  })
  .meta({ id: 'DogChanges' });
export type DogChanges = z.output<typeof dogChangesSchema>;
