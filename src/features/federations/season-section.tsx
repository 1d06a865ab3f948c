import { formatSeason, getSeasonStartDate } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type FederationSetup, useUpdateFederationMutation } from '@/api/generated';
import { Card, MetadataStrip } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Section } from '@/components/section';
import { SelectField } from '@/components/select-field';
import { Text } from '@/components/text';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { useIsOffline } from '@/hooks/use-is-offline';
import { showToast } from '@/lib/toast';
import { formatSeasonDates } from './season-dates';

const MONTHS = Array.from({ length: 12 }, (_value, index) => index + 1);

export function SeasonSection({ federation }: { federation: FederationSetup }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useIsOffline();
  const [updateFederation] = useUpdateFederationMutation();
  const { currentSeason, seasonStartMonth } = federation;

  const startChange = useAction(async (month: number) => {
    await updateFederation({ id: federation.id, federationChanges: { seasonStartMonth: month } }).unwrap();
    showToast({ message: t('common.saved') });
  });

  return (
    <Section title={t('sport.season')}>
      <Card>
        <Row gap="md">
          <IconTile name="calendar" />
          <Column fill gap="none">
            <Text variant="headline">
              {t('federations.season.name', { season: formatSeason(currentSeason, seasonStartMonth) })}
            </Text>
            <Text variant="caption">{formatSeasonDates(format, currentSeason, seasonStartMonth)}</Text>
          </Column>
        </Row>
        {federation.isSeasonStartLocked ? (
          <MetadataStrip icon="lock-closed" label={t('federations.season.locked')} />
        ) : (
          <SelectField
            label={t('federations.season.start')}
            hint={t('federations.season.startHint')}
            options={MONTHS.map((month) => ({
              value: month,
              label: format.dateHeading(getSeasonStartDate(currentSeason, month), 'month'),
            }))}
            value={seasonStartMonth}
            isDisabled={isOffline || startChange.isRunning}
            onChange={startChange.run}
          />
        )}
      </Card>
    </Section>
  );
}
