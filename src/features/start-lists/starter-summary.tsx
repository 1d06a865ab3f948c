import { getHandlerKey } from '@domain/handler-key';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ManagedStarter } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { formatHandlerName } from '@/features/common/handler-name';
import { useTheme } from '@/hooks/use-theme';

/** Two dogs of one handler need at least this many dogs between them for the handler to change over. */
const MIN_DOGS_BETWEEN = 2;

/** Returns the entry ids of the starters that run too soon after another dog of their handler. */
export function findQuickChangeoverIds(starters: ManagedStarter[]): Set<string> {
  const handlerKeys = starters.map(getHandlerKey);
  const affectedStarters = starters.filter(
    (starter, index) =>
      !starter.hasRun &&
      handlerKeys.slice(Math.max(0, index - MIN_DOGS_BETWEEN), index).includes(getHandlerKey(starter)),
  );
  return new Set(affectedStarters.map((starter) => starter.entryId));
}

export function StarterSummary({
  starter,
  hasQuickChangeover,
}: {
  starter: ManagedStarter;
  hasQuickChangeover: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      <View style={[styles.bib, { backgroundColor: colors.textPrimary }]}>
        <Text variant="bodyStrong" color="background">
          {starter.bib ?? '–'}
        </Text>
      </View>
      <Column fill gap="none" style={styles.names}>
        <Text variant="bodyStrong">{starter.dogName}</Text>
        <Text variant="caption">{formatHandlerName(t, starter.handlerName)}</Text>
        {(starter.isInHeat || hasQuickChangeover) && (
          <Row wrap gap="xs" style={styles.badges}>
            {starter.isInHeat && <Badge tone="info" label={t('startLists.inHeat')} />}
            {hasQuickChangeover && <Badge tone="warning" label={t('startLists.tight')} />}
          </Row>
        )}
      </Column>
      {starter.hasRun && (
        <View role="img" aria-label={t('startLists.hasRun')}>
          <Icon name="checkmark-circle" color="success" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bib: {
    minWidth: 42,
    minHeight: 38,
    paddingHorizontal: SPACING.xs,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: { marginLeft: SPACING.xs },
  badges: { marginTop: SPACING.xs },
});
