import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type EventDetail, useGetEntryOptionsQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-profile';
import { openTab } from '@/lib/open-tab';
import { type DogSummary, rankDogs } from './dog-options';
import { describeReadiness } from './readiness-text';

function describeDogs(t: TFunction, summaries: DogSummary[]): { title: string; detail: string } {
  const eligibleNames = summaries.filter(({ readiness }) => readiness === 'eligible').map(({ dog }) => dog.name);
  if (eligibleNames.length > 1) {
    return {
      title: t('entries.footer.severalEligible', { dogCount: eligibleNames.length }),
      detail: eligibleNames.join(', '),
    };
  }
  const [summary] = summaries;
  if (!summary) return { title: t('sport.eventStatus.published'), detail: t('entries.footer.chooseTrials') };
  const { readiness, dog } = summary;
  const state = readiness === 'eligible' || readiness === 'entered' ? readiness : 'blocked';
  return { title: t(`entries.footer.${state}`, { name: dog.name }), detail: describeReadiness(t, summary) };
}

/** The event detail's main action while entries are open. */
export function EventEntryFooter({ event }: { event: Pick<EventDetail, 'id'> }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useProfile() !== null;
  const { currentData: options } = useGetEntryOptionsQuery({ id: event.id }, { skip: !isSignedIn });
  const summaries = rankDogs(options?.dogs ?? []);
  const hasNothingLeftToEnter = summaries.at(0)?.readiness === 'entered';
  const { title, detail } = isSignedIn
    ? describeDogs(t, summaries)
    : { title: t('sport.eventStatus.published'), detail: t('entries.footer.visitor') };

  return (
    <Row gap="md">
      <Column fill gap="none">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
      {hasNothingLeftToEnter ? (
        <Button
          label={t('entries.list.title')}
          variant="tonal"
          onPress={() => openTab('/entries')}
          style={styles.button}
        />
      ) : (
        <Button
          label={t('entries.footer.enter')}
          onPress={() => router.push(`/events/${event.id}/enter`)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 124, maxWidth: '55%' } });
