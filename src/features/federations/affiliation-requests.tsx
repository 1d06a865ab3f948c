import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ClubAffiliation,
  useApproveAffiliationMutation,
  useListAffiliationsQuery,
  useRejectAffiliationMutation,
} from '@/api/generated';
import { Avatar } from '@/components/avatar';
import { Card, MetadataStrip } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ReasonSheet } from '@/features/common/reason-sheet';
import { RequestButtons } from '@/features/common/request-buttons';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/lib/toast';

function RequestCard({ federationId, club }: { federationId: string; club: ClubAffiliation }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [approveAffiliation] = useApproveAffiliationMutation();
  const [rejectAffiliation] = useRejectAffiliationMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { name } = club;

  const approval = useAction(async () => {
    await approveAffiliation({ id: federationId, clubId: club.id }).unwrap();
    showToast({ message: t('federations.requests.approved', { name }) });
  });

  async function rejectRequest(reason: string): Promise<void> {
    await rejectAffiliation({ id: federationId, clubId: club.id, officerReason: { reason } }).unwrap();
    showToast({ message: t('federations.requests.rejected') });
  }

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Column fill gap="none">
          <Text variant="headline">{name}</Text>
          <Text variant="caption">{`${format.region(club.region)}, ${format.country(club.country)}`}</Text>
          {!!club.contact && (
            <Text variant="caption" selectable>
              {club.contact}
            </Text>
          )}
        </Column>
      </Row>
      {!!club.description && (
        <Text color="textSecondary" numberOfLines={4}>
          {club.description}
        </Text>
      )}
      {!!club.affiliationRequestedAt && (
        <MetadataStrip
          icon="paper-plane-outline"
          label={t('clubs.affiliation.requestedOn')}
          value={format.date(club.affiliationRequestedAt)}
        />
      )}
      <RequestButtons
        decline={{
          label: t('federations.requests.reject'),
          'aria-label': t('federations.requests.rejectClub', { name }),
          onPress: () => setIsRejecting(true),
        }}
        accept={{
          label: t('federations.requests.approve'),
          'aria-label': t('federations.requests.approveClub', { name }),
          variant: 'tonal',
          isLoading: approval.isRunning,
          onPress: approval.run,
        }}
      />
      {isRejecting && (
        <ReasonSheet
          title={t('federations.requests.rejectClub', { name })}
          message={t('federations.requests.rejectMessage')}
          confirmLabel={t('federations.requests.confirmRejection')}
          onConfirm={rejectRequest}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </Card>
  );
}

/** The clubs that wait for the federation's decision, oldest first. Renders nothing when there are none. */
export function AffiliationRequests({ federationId }: { federationId: string }): ReactNode {
  const { t } = useTranslation();
  const { currentData } = useListAffiliationsQuery({ id: federationId, status: 'pending' });
  if (!currentData?.items.length) return null;
  return (
    <Section title={t('federations.requests.title')}>
      {currentData.items.map((club) => (
        <RequestCard key={club.id} federationId={federationId} club={club} />
      ))}
    </Section>
  );
}
