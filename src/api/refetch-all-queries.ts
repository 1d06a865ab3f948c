import type { UnknownAction } from '@reduxjs/toolkit';
import { addTagTypes, api } from './generated';

/** Creates the action that refetches every mounted query and drops the others from memory. */
export function refetchAllQueries(): UnknownAction {
  return api.util.invalidateTags([...addTagTypes]);
}
