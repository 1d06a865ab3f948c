import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '@/api/api-error';
import { getErrorMessage } from '@/api/problem-message';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { Skeleton, type SkeletonProps } from '@/components/skeleton';
import { navigateBack } from '@/lib/navigate-back';

/** The part of a query hook's result that these components read. */
export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

export function AccessRefusal({ reason }: { reason: 'notFound' | 'notAllowed' }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={reason === 'notFound' ? 'help' : 'lock-closed'}
      title={t(`common.${reason}.title`)}
      message={t(`common.${reason}.message`)}
      action={{ label: t('common.goBack'), variant: 'secondary', onPress: () => navigateBack() }}
    />
  );
}

function getRefusalReason(error: unknown): 'notFound' | 'notAllowed' | null {
  if (!error) return null;
  const { status } = toApiError(error);
  if (status === 403) return 'notAllowed';
  // A malformed id in a link fails validation.
  return status === 404 || status === 400 ? 'notFound' : null;
}

/** Returns the query's data, or undefined once the server has refused it, so that a stale copy is never shown. */
export function getQueryData<Data>(query: QueryResult<Data>): Data | undefined {
  return getRefusalReason(query.error) ? undefined : query.data;
}

interface QueryViewProps<Data> {
  query: QueryResult<Data>;
  skeleton?: SkeletonProps['shape'];
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the data, or the loading, failed, not found or not allowed state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const refusalReason = getRefusalReason(query.error);
  if (refusalReason) return <AccessRefusal reason={refusalReason} />;
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton shape={skeleton} />;
  return (
    <EmptyState
      icon="cloud-offline"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, query.error)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'secondary', onPress: query.refetch }}
    />
  );
}

/** Like `QueryView`, for `children` that render the whole screen. The other states get a frame from `frameProps`. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...frameProps
}: QueryViewProps<Data> & ScreenFrameProps): ReactNode {
  const data = getQueryData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...frameProps}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}
