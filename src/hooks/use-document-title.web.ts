import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useLanguage } from './use-language';

/** Sets the document's title and language while the calling screen is focused. */
export function useDocumentTitle(title: string | undefined): void {
  const isFocused = useIsFocused();
  const language = useLanguage();
  useEffect(() => {
    if (!isFocused) return;
    document.title = title ? `${title} · Salto` : 'Salto';
    document.documentElement.lang = language;
  }, [isFocused, language, title]);
}
