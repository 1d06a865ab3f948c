/// <reference types="vite/client" />
import type { AccessRules } from './access-rule.js';

const ruleSets = import.meta.glob<AccessRules>('./*.access.ts', { eager: true, import: 'default' });

/** The `[operationId, rule]` pairs of every `*.access.ts` file. */
export const ACCESS_RULES = Object.values(ruleSets).flatMap((ruleSet) => Object.entries(ruleSet));
