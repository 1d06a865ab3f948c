import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type EventDetail, useGetEntryOptionsQuery } from '@/api/generated';
import { Badge } from '@/components/badge';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { DogAvatar } from '@/features/common/dog-avatar';
import { useProfile } from '@/hooks/use-profile';
import { rankDogs, type Readiness } from './dog-options';
import { describeReadiness } from './readiness-text';

function ReadinessBadge({ readiness }: { readiness: Readiness }): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {readiness === 'eligible' ? (
        <Badge label={t('entries.readiness.eligible')} tone="success" />
      ) : (
        <Badge label={t('entries.readiness.entered')} tone="info" icon="checkmark" />
      )}
    </View>
  );
}

/** Tells a signed-in handler which dogs can enter `event`. Renders nothing unless entries are open. */
export function EventDogEligibility({ event }: { event: Pick<EventDetail, 'id' | 'status'> }): ReactNode {
  const { t } = useTranslation();
  const isApplicable = useProfile() !== null && event.status === 'published';
  const { currentData: options } = useGetEntryOptionsQuery({ id: event.id }, { skip: !isApplicable });
  if (!isApplicable || !options?.dogs.length) return null;

  return (
    <Section title={t('entries.readiness.title')}>
      <RowGroup>
        {rankDogs(options.dogs).map((summary) => {
          const { dog, readiness } = summary;
          const openForm = (): void => router.push(`/events/${event.id}/enter?dogId=${dog.id}`);
          return (
            <ListRow
              key={dog.id}
              title={dog.name}
              subtitle={describeReadiness(t, summary)}
              leading={<DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={40} />}
              trailing={
                (readiness === 'eligible' || readiness === 'entered') && <ReadinessBadge readiness={readiness} />
              }
              onPress={readiness === 'no_trials' ? undefined : openForm}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
