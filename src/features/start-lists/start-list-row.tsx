import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManagedTrial } from '@/api/generated';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { Cell, HeaderCell, TextCell } from '@/features/common/table-cells';
import { formatTrialName } from '@/features/common/trial-names';
import { useIsWide } from '@/hooks/use-is-wide';
import { StartListBadge } from './start-list-badge';

const COLUMN_FLEX = { time: 2, trial: 7, dogs: 3, status: 4 };

const CHEVRON_SIZE = 18;

export function StartListTableHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <HeaderCell flex={COLUMN_FLEX.time} label={t('eventEditor.columns.time')} />
      <HeaderCell flex={COLUMN_FLEX.trial} label={t('eventEditor.columns.trial')} />
      <HeaderCell flex={COLUMN_FLEX.dogs} label={t('eventEditor.columns.dogs')} />
      <HeaderCell flex={COLUMN_FLEX.status} label={t('eventEditor.columns.status')} />
      <View style={styles.chevronColumn} />
    </Row>
  );
}

export function StartListRow({ trial }: { trial: ManagedTrial }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const name = formatTrialName(t, trial);
  const dogCount = t('sport.dogCount', { count: trial.acceptedCount });
  const openStartList = (): void => router.push(`/trials/${trial.id}/start-list`);

  if (!isWide) {
    const subtitle = [trial.startTime, dogCount].filter(Boolean).join(' · ');
    return (
      <ListRow title={name} subtitle={subtitle} trailing={<StartListBadge trial={trial} />} onPress={openStartList} />
    );
  }
  return (
    <Touchable onPress={openStartList}>
      <Row style={styles.row}>
        <TextCell flex={COLUMN_FLEX.time} text={trial.startTime} />
        <Cell flex={COLUMN_FLEX.trial}>
          <Text variant="bodyStrong">{name}</Text>
        </Cell>
        <TextCell flex={COLUMN_FLEX.dogs} text={dogCount} />
        <Cell flex={COLUMN_FLEX.status}>
          <StartListBadge trial={trial} />
        </Cell>
        <Icon name="chevron-forward" size={CHEVRON_SIZE} color="textSecondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48 }, chevronColumn: { width: CHEVRON_SIZE } });
