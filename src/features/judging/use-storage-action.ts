import { useTranslation } from 'react-i18next';
import { useAction } from '@/features/common/use-action';
import { showToast } from '@/lib/toast';

/** Like `useAction`, for a change to the run queue: a failure says that the device did not save it. */
export function useStorageAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
): ReturnType<typeof useAction<Arguments>> {
  const { t } = useTranslation();
  return useAction(perform, () => {
    showToast({ tone: 'danger', message: t('judging.notSaved') });
    return true;
  });
}
