import { z } from 'zod';
import { LIMITS } from '../domain/limits.js';
import { normalizeEmail, normalizeLine, normalizeLongText } from '../domain/user-text.js';

export const LANGUAGES = ['pt', 'en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export const SIZE_CATEGORIES = ['S', 'M', 'I', 'L'] as const;
export type SizeCategory = (typeof SIZE_CATEGORIES)[number];
export const sizeCategorySchema = z.enum(SIZE_CATEGORIES).meta({ id: 'SizeCategory' });

export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];
export const levelSchema = z.literal(LEVELS).meta({ id: 'Level' });

/** Lower case, as PostgreSQL returns it, so that ids from a request compare equal to stored ones. */
export const idSchema = z.uuid().toLowerCase();

/** A calendar date, `yyyy-MM-dd`, in a range that excludes mistyped years. */
export const dateSchema = z.iso.date().refine((date) => date >= '1900-01-01' && date < '2200-01-01');

/** A calendar month, `yyyy-MM`, in the range of `dateSchema`. */
export const monthSchema = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/);

export const seasonSchema = z.int().min(1900).max(2200);

/** A season in a path or a query string. */
export const seasonParamSchema = z.coerce.number().int().min(1900).max(2200);

/** A response field that a service supplies as a `Date` and the client receives as an ISO 8601 string. */
export const instantSchema = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.iso.datetime());

/** One line of user text. May be empty. */
export const lineSchema = z.string().overwrite(normalizeLine).max(LIMITS.nameLength);

export const nameSchema = lineSchema.min(1);

export const longTextSchema = z.string().overwrite(normalizeLongText).max(LIMITS.longTextLength);

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(254)
  .check(z.email({ error: 'EMAIL_INVALID' }));

/** An ISO 3166-1 alpha-2 code. */
export const countrySchema = z.string().regex(/^[A-Z]{2}$/);

const TIME_ZONES = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC']);
export const timeZoneSchema = z.string().refine((timeZone) => TIME_ZONES.has(timeZone));

export const languageQuerySchema = z.object({ language: languageSchema });
export type LanguageQuery = z.output<typeof languageQuerySchema>;

/** A text file that the app saves or shares. */
export const exportedFileSchema = z
  .object({ fileName: z.string(), mimeType: z.string(), content: z.string() })
  .meta({ id: 'ExportedFile' });
export type ExportedFile = z.input<typeof exportedFileSchema>;
