import { parseArgs } from 'node:util';
import { z } from 'zod';
import { emailSchema, idSchema, languageSchema } from '../common/common.schemas.js';
import { newFederationSchema } from '../federations/federations.schemas.js';

const USAGE = `Usage:
  npm run operator -- create-federation --name <name> --short-name <name> --country <ISO 3166-1 code>
      --time-zone <IANA name> [--regime official|informative] [--season-start-month 1-12] [--language en|pt|es]
  npm run operator -- invite-officer --federation <id> --email <address> [--language en|pt|es]`;

const { shape } = newFederationSchema;

const OPTION_SCHEMAS = {
  'create-federation': z.object({
    name: shape.name,
    'short-name': shape.shortName,
    country: shape.country,
    'time-zone': shape.timeZone,
    regime: shape.licenseRegime.default('official'),
    'season-start-month': z.coerce.number().pipe(shape.seasonStartMonth).default(1),
    language: languageSchema.default('en'),
  }),
  'invite-officer': z.object({ federation: idSchema, email: emailSchema, language: languageSchema.default('en') }),
};

type CommandName = keyof typeof OPTION_SCHEMAS;
export type CommandOptions<Name extends CommandName> = z.output<(typeof OPTION_SCHEMAS)[Name]>;
export type Command = { [Name in CommandName]: { name: Name; options: CommandOptions<Name> } }[CommandName];

function parseOptions<Schema extends z.ZodObject>(schema: Schema, args: string[]): z.output<Schema> {
  const options = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, { type: 'string' } as const]));
  const result = schema.safeParse(parseArgs({ args, options }).values);
  if (result.success) return result.data;
  const issues = result.error.issues.map((issue) => `--${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`${issues.join('\n')}\n\n${USAGE}`);
}

/** Parses the arguments that follow the script's path. Throws an error that names each invalid option. */
export function parseCommand([name, ...args]: string[]): Command {
  switch (name) {
    case 'create-federation':
      return { name, options: parseOptions(OPTION_SCHEMAS[name], args) };
    case 'invite-officer':
      return { name, options: parseOptions(OPTION_SCHEMAS[name], args) };
    default:
      throw new Error(USAGE);
  }
}
