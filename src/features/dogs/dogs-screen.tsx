import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type OwnDog, useListDogsQuery } from '@/api/generated';

import { Card, MetadataStrip } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { ListScreen } from '@/components/list-screen';
import { Text } from '@/components/text';
import { DogAvatar } from '@/features/common/dog-avatar';
import { QueryView } from '@/features/common/query-view';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { useFormat } from '@/hooks/use-format';
import { DogBadges } from './dog-badges';
import { formatDogSummary } from './dog-summary';

function DogCard({ dog }: { dog: OwnDog }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={() => router.push(`/dogs/${dog.id}`)}>
      <Row gap="md">
        <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={64} />
        <Column fill gap="none">
          <Text variant="heading">{dog.name}</Text>
          <Text variant="caption">{formatDogSummary(t, dog)}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      <DogBadges dog={dog} />
      {dog.vaccinationEndDate ? (
        <MetadataStrip
          icon="medkit-outline"
          label={t('dogs.list.vaccinatedUntil')}
          value={format.date(dog.vaccinationEndDate)}
        />
      ) : (
        <MetadataStrip icon="medkit-outline" label={t('dogs.list.vaccinationNeeded')} />
      )}
    </Card>
  );
}

export function DogsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListDogsQuery();
  useRefetchOnReturn(query.refetch);
  const dogs = query.data?.items ?? [];
  const addAction = {
    label: t('dogs.addDog'),
    icon: 'add',
    requiresConnection: true,
    onPress: () => router.push('/dogs/new'),
  } as const;
  return (
    <ListScreen
      eyebrow={t('dogs.list.eyebrow')}
      title={t('dogs.list.title')}
      actions={dogs.length > 0 && <IconButton {...addAction} color="primary" />}
      items={dogs}
      getItemKey={(dog) => dog.id}
      renderItem={(dog) => <DogCard dog={dog} />}
      itemGap="lg"
      onRefresh={query.refetch}
      placeholder={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="paw"
              title={t('dogs.list.emptyTitle')}
              message={t('dogs.list.emptyMessage')}
              action={addAction}
            />
          )}
        </QueryView>
      }
    />
  );
}
