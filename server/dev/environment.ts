import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

/** Returns the process environment over `dev/defaults.env`. The working directory must be `server/`. */
export function readDevEnvironment(): NodeJS.ProcessEnv {
  return { ...parseEnv(readFileSync('dev/defaults.env', 'utf8')), ...process.env };
}
