import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Language, Profile, ThemePreference } from '@/api/generated';
import { isProfileReceived } from './account-slice';
import { sessionEnded, sessionStarted } from './session-slice';

type PreferenceChanges = Partial<Pick<Profile, 'language' | 'theme'>>;

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  theme: ThemePreference;
  /** Changes made on this device that the account does not have yet. They override the account's values. */
  unsavedChanges: PreferenceChanges | null;
}

const initialState: PreferencesState = { language: null, theme: 'system', unsavedChanges: null };

function applyProfile(state: PreferencesState, { language, theme }: Profile): PreferencesState {
  return { ...state, language, theme, ...state.unsavedChanges };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload: changes }: PayloadAction<PreferenceChanges>) => ({
      ...state,
      ...changes,
      unsavedChanges: { ...state.unsavedChanges, ...changes },
    }),
    preferencesSaved(state, { payload: savedChanges }: PayloadAction<PreferenceChanges>) {
      if (shallowEqual({ ...state.unsavedChanges }, savedChanges)) state.unsavedChanges = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => applyProfile(state, payload.profile))
      .addCase(sessionEnded, (state) => ({ ...state, unsavedChanges: null }))
      .addMatcher(isProfileReceived, (state, { payload }) => applyProfile(state, payload)),
});

export const { preferencesChanged, preferencesSaved } = preferencesSlice.actions;
