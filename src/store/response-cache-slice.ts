import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded, sessionStarted } from './session-slice';

/** Android's AsyncStorage reads items of up to about 2 MB. */
export const MAX_CACHE_LENGTH = 1_000_000;

interface CachedResponse {
  key: string;
  json: string;
}

export interface ResponseCacheState {
  /** Newest first. */
  responses: CachedResponse[];
}

const initialState: ResponseCacheState = { responses: [] };

function limitTotalLength(responses: CachedResponse[]): CachedResponse[] {
  let totalLength = 0;
  return responses.filter(({ key, json }) => {
    totalLength += key.length + json.length;
    return totalLength <= MAX_CACHE_LENGTH;
  });
}

export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responseCached(state, { payload }: PayloadAction<CachedResponse>) {
      // An unchanged poll causes no storage write.
      if (state.responses.some(({ key, json }) => key === payload.key && json === payload.json)) return;
      const otherResponses = state.responses.filter(({ key }) => key !== payload.key);
      const isStorable = payload.json.length <= MAX_CACHE_LENGTH / 4;
      state.responses = limitTotalLength(isStorable ? [payload, ...otherResponses] : otherResponses);
    },
    responseEvicted(state, { payload: evictedKey }: PayloadAction<string>) {
      state.responses = state.responses.filter(({ key }) => key !== evictedKey);
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState),
});

export const { responseCached, responseEvicted } = responseCacheSlice.actions;
