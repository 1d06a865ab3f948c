import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/lib/dependencies';
import { shareLink } from '@/lib/share-link';
import { showToast } from '@/lib/toast';
import { useAction } from './use-action';

/** Returns a function that shares the public link of an app `path`, such as `/events/<id>`. */
export function useShareLink(): (title: string, path: string) => Promise<void> {
  const { t } = useTranslation();
  const { appUrl } = useDependencies();
  return useAction(async (title: string, path: string) => {
    if ((await shareLink(title, `${appUrl}${path}`)) === 'copied') showToast({ message: t('common.linkCopied') });
  }).run;
}
