import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { api, type OwnDog, useGetDogQuery } from '@/api/generated';
import { refetchAllQueries } from '@/api/refetch-all-queries';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { DogAvatar } from '@/features/common/dog-avatar';
import { QueryScreen } from '@/features/common/query-view';
import { DogLicenses } from '@/features/licenses/dog-licenses';
import { DogHistory } from '@/features/results/dog-history';
import { useDocumentTitle } from '@/hooks/use-document-title';
import { navigateBack } from '@/lib/navigate-back';
import { useAppDispatch } from '@/store/hooks';
import { DogBadges } from './dog-badges';
import { DogHealth } from './dog-health';
import { formatDogSummary } from './dog-summary';

const TABS = ['health', 'history', 'licenses'] as const;

/** Below this window width the badges do not fit beside the photo. */
const INLINE_BADGES_MIN_WINDOW_WIDTH = 390;

function DogHeader({ dog }: { dog: OwnDog }): ReactNode {
  const { t } = useTranslation();
  const hasInlineBadges = useWindowDimensions().width >= INLINE_BADGES_MIN_WINDOW_WIDTH;
  return (
    <Column>
      <Row gap="md">
        <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={hasInlineBadges ? 84 : 72} />
        <Column fill gap="sm">
          <Column gap="none">
            <Text variant="largeTitle" role="heading">
              {dog.name}
            </Text>
            <Text variant="caption">{formatDogSummary(t, dog)}</Text>
          </Column>
          {hasInlineBadges && <DogBadges dog={dog} />}
        </Column>
      </Row>
      {!hasInlineBadges && <DogBadges dog={dog} />}
    </Column>
  );
}

export function DogDetailScreen({ dogId, tab }: { dogId: string; tab?: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useGetDogQuery({ id: dogId });
  // My Dogs has the same fields, so a dog opens from it at once, and offline even if it was never opened before.
  const listedDog = api.endpoints.listDogs.useQueryState().data?.items.find(({ id }) => id === dogId);
  const data = query.data ?? listedDog;
  const activeTab = TABS.find((candidate) => candidate === tab) ?? 'health';
  useDocumentTitle(data?.name);

  /** Each tab has its own queries, so every mounted one is refetched. */
  function refreshContent(): Promise<unknown> {
    dispatch(refetchAllQueries());
    return query.refetch();
  }
  return (
    <QueryScreen query={{ ...query, data }}>
      {(dog) => (
        <Screen
          onBack={() => navigateBack('/dogs')}
          onRefresh={refreshContent}
          actions={
            <IconButton
              icon="create-outline"
              label={t('dogs.editDog')}
              requiresConnection
              onPress={() => router.push(`/dogs/${dog.id}/edit`)}
            />
          }
        >
          <DogHeader dog={dog} />
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`dogs.tabs.${value}`) }))}
            value={activeTab}
            onChange={(value) => router.setParams({ tab: value })}
          />
          {activeTab === 'health' && <DogHealth dog={dog} />}
          {activeTab === 'history' && <DogHistory dogId={dog.id} />}
          {activeTab === 'licenses' && <DogLicenses dog={dog} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
