import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { Skeleton } from '@/components/skeleton';
import type { OrderScreenProps } from './order-screen';

function importOrderScreen(): Promise<typeof import('./order-screen')> {
  return import('./order-screen');
}

/** Downloads `OrderScreen` on first use, which keeps Reanimated and Gesture Handler out of the main bundle. */
export function LazyOrderScreen<Item>(props: OrderScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [screenModule, setScreenModule] = useState<typeof import('./order-screen') | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) importOrderScreen().then(setScreenModule, () => setHasFailed(true));
  }, [hasFailed]);

  if (screenModule) return <screenModule.OrderScreen {...props} />;
  return (
    <Screen {...props} footer={undefined}>
      {hasFailed ? (
        <EmptyState
          icon="cloud-offline"
          title={t('common.loadFailed')}
          message={t('problems.NETWORK_ERROR')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            variant: 'secondary',
            onPress: () => setHasFailed(false),
          }}
        />
      ) : (
        <Skeleton shape="rows" />
      )}
    </Screen>
  );
}
