import { fetchOnce } from '@/api/fetch-once';
import type { ExportedFile, Language } from '@/api/generated';
import { useLanguage } from '@/hooks/use-language';
import { shareFile } from '@/lib/share-file';
import { useAction } from './use-action';

type FileRequest = Parameters<typeof fetchOnce<ExportedFile>>[0];

/** Returns the action that downloads a file in the app's language and shares it. `requestFile` triggers a lazy query. */
export function useCsvExport(requestFile: (language: Language) => FileRequest): ReturnType<typeof useAction<[]>> {
  const language = useLanguage();
  return useAction(async () => shareFile(await fetchOnce(requestFile(language))));
}
