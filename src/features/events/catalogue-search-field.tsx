import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '@/components/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

interface CatalogueSearchFieldProps {
  value: string;
  /** Called after a pause in typing. */
  onChange: (value: string) => void;
}

export function CatalogueSearchField({ value, onChange }: CatalogueSearchFieldProps): ReactNode {
  const { t } = useTranslation();
  // The typed text until it has reached `value`; null afterwards, so that a link or "Clear filters" can replace it.
  const [draft, setDraft] = useState<string | null>(null);
  const debouncedDraft = useDebouncedValue(draft);
  if (draft === value) setDraft(null);

  useEffect(() => {
    if (draft !== null && draft === debouncedDraft) onChange(draft);
  }, [debouncedDraft, draft, onChange]);

  return <SearchField label={t('events.searchLabel')} value={draft ?? value} onChange={setDraft} />;
}
