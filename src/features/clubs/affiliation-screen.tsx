import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ClubWorkspace,
  useGetClubWorkspaceQuery,
  useListFederationsQuery,
  useRequestAffiliationMutation,
  useWithdrawAffiliationMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card, MetadataStrip } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { OptionCardField } from '@/components/option-card-field';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TONES } from '@/constants/theme';
import { QueryScreen, QueryView } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { useOrganisationRole } from '@/hooks/use-roles';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';
import { AFFILIATION_APPEARANCES } from './affiliation-status';

function StatusCard({
  club: { affiliationStatus, affiliationReason, affiliationRequestedAt, federation },
}: {
  club: ClubWorkspace;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { tone, icon } = AFFILIATION_APPEARANCES[affiliationStatus];
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column fill gap="none">
          <Text variant="eyebrow" color={TONES[tone].foreground}>
            {t(`clubs.affiliation.status.${affiliationStatus}`)}
          </Text>
          <Text variant="headline">{federation?.name ?? t('clubs.affiliation.noFederation')}</Text>
        </Column>
      </Row>
      <Text color="textSecondary">
        {t(`clubs.affiliation.explanation.${affiliationStatus}`, { federation: federation?.shortName })}
      </Text>
      {!!affiliationReason && (
        <Callout tone="danger" icon="chatbox-ellipses" title={t('common.reason')} message={affiliationReason} />
      )}
      {!!affiliationRequestedAt && (
        <MetadataStrip
          icon="paper-plane-outline"
          label={t('clubs.affiliation.requestedOn')}
          value={format.date(affiliationRequestedAt)}
        />
      )}
    </Card>
  );
}

interface FederationFieldProps {
  country: string;
  value: string;
  onChange: (federationId: string) => void;
}

/** Lists the federations of `country` first. */
function FederationField({ country, value, onChange }: FederationFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useListFederationsQuery();
  return (
    <QueryView query={query} skeleton="rows">
      {({ items }) => {
        if (items.length === 0) return <Callout message={t('clubs.affiliation.noFederations')} />;
        const options = [...items]
          .sort((left, right) => Number(right.country === country) - Number(left.country === country))
          .map((federation) => ({
            value: federation.id,
            label: federation.name,
            description: `${federation.shortName} · ${format.country(federation.country)}`,
          }));
        return (
          <OptionCardField
            label={t('clubs.affiliation.chooseFederation')}
            options={options}
            value={value}
            onChange={onChange}
          />
        );
      }}
    </QueryView>
  );
}

function AffiliationBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('clubs.affiliation.benefits.title')}>
      <RowGroup>
        <ListRow
          icon="megaphone"
          title={t('clubs.affiliation.benefits.publish')}
          subtitle={t('clubs.affiliation.benefits.publishDetail')}
        />
        <ListRow
          icon="calendar-number"
          title={t('clubs.affiliation.benefits.calendar')}
          subtitle={t('clubs.affiliation.benefits.calendarDetail')}
        />
        <ListRow
          icon="trophy"
          title={t('clubs.affiliation.benefits.rankings')}
          subtitle={t('clubs.affiliation.benefits.rankingsDetail')}
        />
      </RowGroup>
    </Section>
  );
}

function ClubAffiliation({ club, onRefresh }: { club: ClubWorkspace; onRefresh: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useOrganisationRole(club.id) === 'admin';
  const [requestAffiliation] = useRequestAffiliationMutation();
  const [withdrawAffiliation] = useWithdrawAffiliationMutation();
  const [federationId, setFederationId] = useState(club.federation?.id ?? '');
  const canRequest = isAdmin && (club.affiliationStatus === 'none' || club.affiliationStatus === 'rejected');
  const withdrawalKind = club.affiliationStatus === 'pending' ? 'withdraw' : 'leave';

  const request = useAction(async () => {
    await requestAffiliation({ id: club.id, affiliationInput: { federationId } }).unwrap();
    showToast({ message: t('clubs.affiliation.requested') });
  });
  const withdrawal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`clubs.affiliation.${withdrawalKind}.title`),
      message: t(`clubs.affiliation.${withdrawalKind}.message`),
      confirmLabel: t(`clubs.affiliation.${withdrawalKind}.action`),
      isDestructive: true,
    });
    if (isConfirmed) await withdrawAffiliation({ id: club.id }).unwrap();
  });

  return (
    <Screen
      eyebrow={club.name}
      title={t('clubs.affiliation.title')}
      onRefresh={onRefresh}
      footer={
        canRequest && (
          <Button
            label={t('clubs.affiliation.request')}
            requiresConnection
            isDisabled={federationId === ''}
            isLoading={request.isRunning}
            onPress={request.run}
          />
        )
      }
    >
      <StatusCard club={club} />
      {!isAdmin && <Callout tone="neutral" icon="lock-closed" message={t('clubs.affiliation.adminOnly')} />}
      {canRequest && <FederationField country={club.country} value={federationId} onChange={setFederationId} />}
      <AffiliationBenefits />
      {isAdmin && !canRequest && (
        <Button
          label={t(`clubs.affiliation.${withdrawalKind}.action`)}
          variant="danger"
          requiresConnection
          onPress={withdrawal.run}
        />
      )}
    </Screen>
  );
}

export function AffiliationScreen({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetClubWorkspaceQuery({ id: clubId });
  return (
    <QueryScreen query={query} title={t('clubs.affiliation.title')}>
      {(club) => <ClubAffiliation club={club} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
