import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '@/api/generated';
import { Card } from '@/components/card';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ContactRow } from './contact-row';

export function EntryRequirements({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const { licenseRegime, federationShortName, seasonLabel } = event;
  return (
    <Section title={t('events.requirements.title')}>
      <RowGroup>
        <ListRow
          icon="id-card"
          title={t('events.requirements.license', { federationShortName, seasonLabel })}
          subtitle={t(`events.requirements.regime.${licenseRegime}`)}
        />
        <ListRow
          icon="medkit"
          title={t('events.requirements.vaccination')}
          subtitle={t('events.requirements.vaccinationHint')}
        />
      </RowGroup>
    </Section>
  );
}

/** The description, and the ways to reach the organiser and the federation. */
export function EventAbout({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('events.detail.about')}>
      {event.description !== '' && (
        <Card>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      <RowGroup>
        <ListRow
          icon="people"
          title={event.clubName}
          subtitle={t('events.detail.organiser')}
          onPress={() => router.push(`/clubs/${event.clubId}`)}
        />
        <ListRow
          icon="ribbon"
          title={event.federationName}
          subtitle={t('sport.federation')}
          onPress={() => router.push(`/federations/${event.federationId}`)}
        />
        {event.contact !== '' && <ContactRow contact={event.contact} />}
      </RowGroup>
    </Section>
  );
}
