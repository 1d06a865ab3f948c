import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedEvent, PublicationBlocker } from '@/api/generated';
import { Icon } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { useFormat } from '@/hooks/use-format';

interface Requirement {
  name: 'affiliation' | 'trials' | 'closing';
  blockers: PublicationBlocker[];
  /** Shown once the requirement is met. */
  summary: string;
  /** The screen that resolves the blockers. */
  href: Href;
}

/** Lists what a draft needs before it can be published. Each requirement opens the screen that changes it. */
export function PublicationChecklist({ event }: { event: ManagedEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const requirements: Requirement[] = [
    {
      name: 'affiliation',
      summary: event.federationName,
      blockers: ['EVENT_CLUB_NOT_AFFILIATED'],
      href: `/clubs/${event.clubId}/affiliation`,
    },
    {
      name: 'trials',
      summary: t('sport.trialCount', { count: event.trials.length }),
      blockers: ['EVENT_HAS_NO_TRIALS'],
      href: `/events/${event.id}/manage/trials`,
    },
    {
      name: 'closing',
      summary: format.dateHeading(event.entryCloseLocal, 'weekdayDateTime'),
      blockers: ['ENTRY_CLOSE_IN_PAST', 'ENTRY_CLOSE_AFTER_START'],
      href: `/events/${event.id}/edit`,
    },
  ];

  return (
    <Section title={t('eventEditor.checklist.title')}>
      <RowGroup>
        {requirements.map(({ name, summary, blockers, href }) => {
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
              subtitle={blocker ? t(`problems.${blocker}`) : summary}
              onPress={() => router.push(href)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
