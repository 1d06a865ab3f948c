import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type CompetitionModelDetails, type FederationSetup, useListCompetitionModelsQuery } from '@/api/generated';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Card, MetadataStrip } from '@/components/card';
import { CardGrid } from '@/components/card-grid';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { QueryView } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { MODEL_FIGURES } from './model-values';
import { SetupScreen } from './setup-screen';

function ModelCard({ model, onPress }: { model: CompetitionModelDetails; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row>
        <Column fill>
          <Text variant="headline">{model.name}</Text>
        </Column>
        {model.isLocked && <Badge icon="lock-closed" label={t('federations.models.locked')} />}
        {model.isInUse && !model.isLocked && <Badge tone="success" label={t('federations.models.inUse')} />}
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      <Row wrap gap="none">
        {MODEL_FIGURES.map((figure) => (
          <Row key={figure} style={styles.figure}>
            <Text variant="title" color="primary">
              {format.number(model[figure])}
            </Text>
            <Text variant="caption" style={styles.caption}>
              {t(`federations.models.captions.${figure}`)}
            </Text>
          </Row>
        ))}
      </Row>
      <MetadataStrip icon="podium-outline" label={t(`federations.models.rankingRules.${model.rankingRule}.label`)} />
    </Card>
  );
}

function ModelList({ federation: { id, name } }: { federation: FederationSetup }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = useListCompetitionModelsQuery({ id });
  const addButton = (
    <Button
      label={t('federations.models.new')}
      icon="add"
      size={isWide ? 'small' : 'regular'}
      requiresConnection
      onPress={() => router.push(`/federations/${id}/models/new`)}
    />
  );
  return (
    <Screen
      width="wide"
      eyebrow={name}
      title={t('federations.models.title')}
      actions={isWide && addButton}
      footer={!isWide && addButton}
      onRefresh={query.refetch}
    >
      <Text color="textSecondary">{t('federations.models.explanation')}</Text>
      <QueryView query={query}>
        {({ items }) => (
          <CardGrid>
            {items.map((model) => (
              <ModelCard
                key={model.id}
                model={model}
                onPress={() => router.push(`/federations/${id}/models/${model.id}`)}
              />
            ))}
          </CardGrid>
        )}
      </QueryView>
    </Screen>
  );
}

export function ModelsScreen({ federationId }: { federationId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <SetupScreen federationId={federationId} title={t('federations.models.title')}>
      {(federation) => <ModelList federation={federation} />}
    </SetupScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  figure: { width: '50%', paddingVertical: 2 },
  caption: { flex: 1 },
});
