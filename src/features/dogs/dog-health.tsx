import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type DogHealthRecord, type OwnDog, useListHealthRecordsQuery } from '@/api/generated';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Icon, IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { QueryView } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { DogFacts } from './dog-facts';
import { HEALTH_RECORD_ICONS } from './health-record-types';
import { getVaccinationStatus, VACCINATION_TONES } from './vaccination-status';

function openRecordForm(dogId: string, recordId?: string): void {
  router.push({ pathname: '/dogs/[id]/health-record', params: { id: dogId, recordId } });
}

function VaccinationSummary({ endDate }: { endDate: string | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const status = getVaccinationStatus(endDate);
  const tone = VACCINATION_TONES[status];
  return (
    <Card tone={tone}>
      <Row gap="md">
        <Icon name={status === 'valid' ? 'shield-checkmark' : 'alert-circle'} size={32} color={tone} />
        <Column fill gap="none">
          <Text variant="captionStrong" color={tone}>
            {t(`dogs.health.summary.${status}`)}
          </Text>
          {endDate && (
            <Text variant="heading" color={tone}>
              {format.date(endDate, 'long')}
            </Text>
          )}
          {status !== 'valid' && (
            <Text variant="caption" color={tone}>
              {t('dogs.health.vaccinationRule')}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function HealthRecordRow({ record }: { record: DogHealthRecord }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const dates = record.endDate
    ? `${format.date(record.date)} – ${format.date(record.endDate)}`
    : format.date(record.date);
  return (
    <Touchable onPress={() => openRecordForm(record.dogId, record.id)}>
      <Row gap="md" style={styles.record}>
        <IconTile {...HEALTH_RECORD_ICONS[record.type]} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{t(`dogs.health.types.${record.type}`)}</Text>
          <Text variant="caption">{dates}</Text>
          {record.notes !== '' && (
            <Text variant="caption" color="textPrimary" numberOfLines={2}>
              {record.notes}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

export function DogHealth({ dog }: { dog: OwnDog }): ReactNode {
  const { t } = useTranslation();
  const query = useListHealthRecordsQuery({ id: dog.id });
  const hasRecords = !!query.data?.items.length;
  const addAction = { icon: 'add', requiresConnection: true, onPress: () => openRecordForm(dog.id) } as const;
  return (
    <>
      {(dog.vaccinationEndDate !== null || hasRecords) && <VaccinationSummary endDate={dog.vaccinationEndDate} />}
      <QueryView query={query} skeleton="rows">
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="medkit"
              title={t('dogs.health.emptyTitle')}
              message={t('dogs.health.vaccinationRule')}
              action={{ ...addAction, label: t('dogs.health.addVaccination') }}
            />
          ) : (
            <Section
              title={t('dogs.health.records')}
              action={{ ...addAction, label: t('common.add'), 'aria-label': t('dogs.health.addRecord') }}
            >
              <RowGroup>
                {items.map((record) => (
                  <HealthRecordRow key={record.id} record={record} />
                ))}
              </RowGroup>
            </Section>
          )
        }
      </QueryView>
      <Section title={t('dogs.identification')}>
        <Card>
          <DogFacts dog={dog} />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ record: { paddingVertical: SPACING.md } });
