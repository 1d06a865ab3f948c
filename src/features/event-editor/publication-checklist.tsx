import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedEvent, PublicationBlocker } from '@/api/generated';
import { Icon } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';

interface Requirement {
  name: 'affiliation' | 'trials' | 'closing';
  blockers: PublicationBlocker[];
  /** The screen that resolves the blockers. */
  href: Href;
}

/** Lists what a draft needs before it can be published. An unmet requirement opens the screen that resolves it. */
export function PublicationChecklist({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const requirements: Requirement[] = [
    { name: 'affiliation', blockers: ['EVENT_CLUB_NOT_AFFILIATED'], href: `/clubs/${event.clubId}/affiliation` },
    { name: 'trials', blockers: ['EVENT_HAS_NO_TRIALS'], href: `/events/${event.id}/manage/trials` },
    { name: 'closing', blockers: ['ENTRY_CLOSE_IN_PAST', 'ENTRY_CLOSE_AFTER_START'], href: `/events/${event.id}/edit` },
  ];

  return (
    <Section title={t('eventEditor.checklist.title')}>
      <RowGroup>
        {requirements.map(({ name, blockers, href }) => {
          const blocker = blockers.find((code) => event.publicationBlockers.includes(code));
          return (
            <ListRow
              key={name}
              leading={
                <Icon
                  name={blocker ? 'alert-circle' : 'checkmark-circle'}
                  size={24}
                  color={blocker ? 'warning' : 'success'}
                />
              }
              title={t(`eventEditor.checklist.${name}`)}
              subtitle={blocker ? t(`problems.${blocker}`) : t('eventEditor.checklist.ready')}
              onPress={blocker && (() => router.push(href))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
