import { SearchFunction1799600000000 } from './migrations/1799600000000-search-function.js';
import { Schema1799600001000 } from './migrations/1799600001000-schema.js';
import { TrialRevisionTriggers1799600002000 } from './migrations/1799600002000-trial-revision-triggers.js';
import { CatalogueIndexes1799600002100 } from './migrations/1799600002100-catalogue-indexes.js';
import { LicenseSearchIndexes1799600002300 } from './migrations/1799600002300-license-search-indexes.js';
import { LicenseSequenceIndex1799600002400 } from './migrations/1799600002400-license-sequence-index.js';
import { RulesRevision1799700010000 } from './migrations/1799700010000-rules-revision.js';
import { DeletedDogCleanup1799700010100 } from './migrations/1799700010100-deleted-dog-cleanup.js';
import { DeletedDogsIndex1799700090000 } from './migrations/1799700090000-deleted-dogs-index.js';

/** Every migration, oldest first. Add each new one here. */
export const MIGRATIONS = [
  SearchFunction1799600000000,
  Schema1799600001000,
  TrialRevisionTriggers1799600002000,
  CatalogueIndexes1799600002100,
  LicenseSearchIndexes1799600002300,
  LicenseSequenceIndex1799600002400,
  RulesRevision1799700010000,
  DeletedDogCleanup1799700010100,
  DeletedDogsIndex1799700090000,
];
