import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListEventsApiArg } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { RowGroup } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useShareLink } from '@/features/common/use-share-link';
import { ContactRow } from './contact-row';
import { EventListScreen } from './event-list-screen';

const PERIODS = ['upcoming', 'past'] as const;

interface OrganisationPageProps {
  organisation: { name: string; description: string; contact: string };
  eyebrow: string;
  path: string;
  badges: ReactNode;
  /** `ListRow` elements shown above the contact. */
  rows: ReactNode[];
  eventFilter: Pick<ListEventsApiArg, 'clubId' | 'federationId'>;
}

/** The public page of a club or federation: its profile above its events. */
export function OrganisationPage({
  organisation: { name, description, contact },
  eyebrow,
  path,
  badges,
  rows,
  eventFilter,
}: OrganisationPageProps): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const allRows = [...rows, contact !== '' && <ContactRow key="contact" contact={contact} />].filter(Boolean);
  return (
    <EventListScreen
      eyebrow={eyebrow}
      title={name}
      hero={badges}
      actions={<IconButton icon="share-outline" label={t('common.share')} onPress={() => shareLink(name, path)} />}
      queryArguments={{ ...eventFilter, period }}
      listHeader={
        <>
          {description !== '' && <Text selectable>{description}</Text>}
          {allRows.length > 0 && <RowGroup>{allRows}</RowGroup>}
          <SegmentedControl
            options={PERIODS.map((value) => ({ value, label: t(`events.period.${value}`) }))}
            value={period}
            onChange={setPeriod}
          />
        </>
      }
      emptyState={
        <EmptyState icon="calendar" title={t(`events.empty.${period}`)} message={t('events.empty.organisation')} />
      }
    />
  );
}
