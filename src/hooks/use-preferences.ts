import { type Language, type ThemePreference, useUpdateProfileMutation } from '@/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged, preferencesSaved } from '@/store/preferences-slice';
import { useEffect } from 'react';
import { useIsOffline } from './use-is-offline';
import { useLanguage } from './use-language';
import { useProfile } from './use-profile';

interface Preferences {
  language: Language;
  theme: ThemePreference;
  /** Applies at once, offline too. */
  changePreferences: (changes: { language?: Language; theme?: ThemePreference }) => void;
}

export function usePreferences(): Preferences {
  const dispatch = useAppDispatch();
  return {
    language: useLanguage(),
    theme: useAppSelector((state) => state.preferences.theme),
    changePreferences: (changes) => dispatch(preferencesChanged(changes)),
  };
}

/** Saves preferences changed on this device to the account, once the user is signed in and online. */
export function usePreferenceUpload(): void {
  const dispatch = useAppDispatch();
  const unsavedChanges = useAppSelector((state) => state.preferences.unsavedChanges);
  const isSignedIn = useProfile() !== null;
  const isOffline = useIsOffline();
  const [updateProfile] = useUpdateProfileMutation();

  useEffect(() => {
    if (!unsavedChanges || !isSignedIn || isOffline) return;
    void updateProfile({ profileChanges: unsavedChanges }).then(({ error }) => {
      if (!error) dispatch(preferencesSaved(unsavedChanges));
    });
  }, [dispatch, isOffline, isSignedIn, unsavedChanges, updateProfile]);
}
