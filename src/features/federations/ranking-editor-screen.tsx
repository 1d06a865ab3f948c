import { formatSeason } from '@domain/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type FederationSetup,
  type SeasonRankingDefinition,
  useDeleteRankingDefinitionMutation,
  useListRankingDefinitionsQuery,
  useSaveRankingDefinitionMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { SplitLayout } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { ConflictCallout } from '@/features/common/conflict-callout';
import { AccessRefusal, QueryScreen } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useIsWide } from '@/hooks/use-is-wide';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { RankingExample } from './ranking-example';
import { CountingFields, RankPointsFields } from './ranking-fields';
import { describeRankingFields, parseRankingValues, type RankingValues, toRankingValues } from './ranking-values';
import { SetupScreen } from './setup-screen';

interface RankingFormProps {
  federation: FederationSetup;
  item: SeasonRankingDefinition;
  isFirstSeason: boolean;
}

function RankingForm({
  federation: { id, currentSeason, seasonStartMonth },
  item: { season, inheritedFromSeason, definition },
  isFirstSeason,
}: RankingFormProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [saveDefinition] = useSaveRankingDefinitionMutation();
  const [deleteDefinition] = useDeleteRankingDefinitionMutation();
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(definition, toRankingValues);
  const { control } = form;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  function closeForm(): void {
    disableDiscardGuard();
    showToast({ message: t('common.saved') });
    navigateBack(`/federations/${id}/ranking-rules`);
  }

  async function saveRules(values: RankingValues): Promise<void> {
    const rankingDefinitionUpdate = { ...parseRankingValues(values), base: baseRecord };
    await saveDefinition({ id, season, rankingDefinitionUpdate }).unwrap();
    closeForm();
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveRules, handleStaleError);
  const inheritance = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('federations.ranking.inheritTitle', { season: formatSeason(season - 1, seasonStartMonth) }),
      message: t('federations.ranking.inheritMessage'),
      confirmLabel: t('federations.ranking.confirmInherit'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDefinition({ id, season }).unwrap();
    closeForm();
  });

  const saveButton = (
    <Button
      label={t('federations.ranking.save')}
      style={isWide && styles.wideButton}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
  const recalculationNote = isDirty && season <= currentSeason && (
    <Text variant="caption" color="warning" align={isWide ? 'right' : 'center'}>
      {t('federations.ranking.recalculationNote')}
    </Text>
  );
  const aside = (
    <>
      <RankingExample control={control} />
      {inheritedFromSeason === null && !isFirstSeason && (
        <Button
          label={t('federations.ranking.inherit', { season: formatSeason(season - 1, seasonStartMonth) })}
          icon="git-branch-outline"
          variant="secondary"
          requiresConnection
          onPress={inheritance.run}
        />
      )}
    </>
  );
  return (
    <Screen
      width="wide"
      backIcon="close"
      eyebrow={t('federations.ranking.title')}
      title={t('federations.season.name', { season: formatSeason(season, seasonStartMonth) })}
      footer={
        <>
          <ConflictCallout
            names={conflictingNames}
            describeField={(name) => describeRankingFields(t, baseRecord)[name]}
          />
          {recalculationNote}
          {saveButton}
        </>
      }
    >
      <SplitLayout aside={aside}>
        {inheritedFromSeason !== null && (
          <Callout
            icon="git-branch"
            message={t('federations.ranking.inheritedNote', {
              season: formatSeason(inheritedFromSeason, seasonStartMonth),
            })}
          />
        )}

        <RankPointsFields control={control} />
        <CountingFields control={control} />
      </SplitLayout>
    </Screen>
  );
}

export function RankingEditorScreen({ federationId, season }: { federationId: string; season: number }): ReactNode {
  const { t } = useTranslation();
  const query = useListRankingDefinitionsQuery({ id: federationId });
  const title = t('federations.ranking.title');
  return (
    <SetupScreen federationId={federationId} title={title}>
      {(federation) => (
        <QueryScreen query={query} title={title} width="wide" skeleton="rows">
          {({ items }) => {
            const item = items.find((candidate) => candidate.season === season);
            if (!item)
              return (
                <Screen title={title}>
                  <AccessRefusal reason="notFound" />
                </Screen>
              );
            return <RankingForm federation={federation} item={item} isFirstSeason={item === items.at(-1)} />;
          }}
        </QueryScreen>
      )}
    </SetupScreen>
  );
}

const styles = StyleSheet.create({ wideButton: { alignSelf: 'flex-end' } });
