import { formatSeason } from '@domain/seasons';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type OwnDog, type OwnLicense, useListDogLicensesQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { QueryView } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { openTab } from '@/lib/open-tab';
import { RenewalButton, WithdrawalButton } from './license-actions';
import { LicenseCard } from './license-card';
import { LicenseStatusBadge } from './license-status-badge';

function LicenseHeading({ license }: { license: OwnLicense }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { federation, number } = license;
  return (
    <Row align="flex-start">
      <Column fill gap="none">
        <Text variant="headline">{`${federation.shortName} · ${formatSeason(license.season, federation.seasonStartMonth)}`}</Text>
        <Text variant="caption">
          {number
            ? t('licenses.numbered', { number })
            : t('licenses.requestedOn', { date: format.date(license.createdAt) })}
        </Text>
      </Column>
      <LicenseStatusBadge license={license} />
    </Row>
  );
}

function PendingLicense({ license }: { license: OwnLicense }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.pending}>
      <LicenseHeading license={license} />
      <Callout tone="neutral" message={t(`licenses.regimes.${license.regime}`)} />
      <WithdrawalButton license={license} />
    </Card>
  );
}

function InactiveLicense({ license }: { license: OwnLicense }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.inactive}>
      <LicenseHeading license={license} />
      {!!license.reason && (
        <Callout tone="neutral" icon="chatbox-outline" title={t('common.reason')} message={license.reason} />
      )}
      <RenewalButton license={license} />
    </Column>
  );
}

export function DogLicenses({ dog }: { dog: OwnDog }): ReactNode {
  const { t } = useTranslation();
  const query = useListDogLicensesQuery({ id: dog.id });
  const format = useFormat();
  const requestAction = {
    label: t('licenses.request.title'),
    icon: 'add',
    requiresConnection: true,
    onPress: () => router.push({ pathname: '/licenses/request', params: { dogId: dog.id } }),
  } as const;

  function renderLicenses(licenses: OwnLicense[]): ReactNode {
    if (licenses.length === 0) {
      return (
        <EmptyState
          icon="ribbon"
          title={t('licenses.own.emptyTitle')}
          message={t('licenses.own.emptyMessage')}
          action={requestAction}
        />
      );
    }
    const pendingLicenses = licenses.filter(({ status }) => status === 'pending');
    const approvedLicenses = licenses
      .filter(({ status }) => status === 'approved')
      .sort((left, right) => left.season - right.season);
    const inactiveLicenses = licenses.filter(({ status }) => status !== 'pending' && status !== 'approved');
    return (
      <>
        {pendingLicenses.map((license) => (
          <PendingLicense key={license.id} license={license} />
        ))}
        {approvedLicenses.map((license) => (
          <Column key={license.id}>
            <LicenseCard
              license={license}
              dog={dog}
              note={t('licenses.card.validUntil', { date: format.date(license.seasonEndDate, 'long') })}
            />
            <RenewalButton license={license} />
          </Column>
        ))}
        {approvedLicenses.length > 0 && (
          <Button
            label={t('results.findEvent')}
            icon="search"
            onPress={() => openTab('/events?forMyDogs=true&entriesOpen=true')}
          />
        )}
        <Button {...requestAction} variant="tonal" />
        {inactiveLicenses.length > 0 && (
          <Section title={t('licenses.own.earlier')}>
            <RowGroup>
              {inactiveLicenses.map((license) => (
                <InactiveLicense key={license.id} license={license} />
              ))}
            </RowGroup>
          </Section>
        )}
      </>
    );
  }
  return <QueryView query={query}>{({ items }) => renderLicenses(items)}</QueryView>;
}

const styles = StyleSheet.create({
  pending: { paddingBottom: SPACING.sm, gap: SPACING.sm },
  inactive: { paddingVertical: SPACING.md },
});
