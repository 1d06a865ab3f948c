import { FEDERATION_LIMITS } from '@domain/federation-limits';
import { RANKING_RULES } from '@scoring/rank-runs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type CompetitionModelDetails,
  type CompetitionModelInput,
  type FederationSetup,
  useCreateCompetitionModelMutation,
  useDeleteCompetitionModelMutation,
  useUpdateCompetitionModelMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { Column, Row, SplitLayout } from '@/components/layout';
import { OptionCardField } from '@/components/option-card-field';
import { Screen } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { ConflictCallout, type FieldDescription } from '@/features/common/conflict-callout';
import { NameField } from '@/features/common/name-field';
import { useAction } from '@/features/common/use-action';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { ModelExample } from './model-example';
import { type ModelFigure, type ModelValues, parseModelValues, toModelValues } from './model-values';

function FigureField({
  control,
  name,
  isDisabled,
}: {
  control: Control<ModelValues>;
  name: ModelFigure;
  isDisabled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const isInteger = name === 'maxRefusals';
  const range = isInteger
    ? { min: 1, max: FEDERATION_LIMITS.maxRefusals }
    : { min: 0, max: FEDERATION_LIMITS.faultPoints };
  return (
    <Column fill>
      <FormField
        control={control}
        name={name}
        rules={rules.number({ ...range, isInteger })}
        render={(field) => (
          <TextField
            {...field}
            label={t(`federations.models.fields.${name}`)}
            suffix={isInteger ? t('federations.models.refusalsUnit') : t('federations.pointsUnit')}
            inputMode={isInteger ? 'numeric' : 'decimal'}
            selectTextOnFocus
            isDisabled={isDisabled}
          />
        )}
      />
    </Column>
  );
}

function LiveExample({ control }: { control: Control<ModelValues> }): ReactNode {
  const model = useWatch({ control, compute: parseModelValues });
  return <ModelExample model={model} />;
}

interface ModelFormProps {
  federation: FederationSetup;
  initialModel: CompetitionModelInput;
  /** The stored model that the form edits. Without it, saving creates one. */
  storedModel?: CompetitionModelDetails;
}

export function ModelForm({ federation, initialModel, storedModel }: ModelFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const [createModel] = useCreateCompetitionModelMutation();
  const [updateModel] = useUpdateCompetitionModelMutation();
  const [deleteModel] = useDeleteCompetitionModelMutation();
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(initialModel, (model) =>
    toModelValues(format, model),
  );
  const { control } = form;
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const isLocked = storedModel?.isLocked ?? false;

  function closeForm(message: string): void {
    disableDiscardGuard();
    showToast({ message });
    navigateBack(`/federations/${federation.id}/models`);
  }

  function duplicateModel(): void {
    router.replace({
      pathname: '/federations/[id]/models/new',
      params: { id: federation.id, sourceId: storedModel?.id },
    });
  }

  async function saveModel(values: ModelValues): Promise<void> {
    const input = parseModelValues(values);
    if (!input) return;
    const request = storedModel
      ? updateModel({ id: storedModel.id, competitionModelUpdate: { ...input, base: baseRecord } })
      : createModel({ id: federation.id, competitionModelInput: input });
    await request.unwrap();
    closeForm(t('federations.models.saved'));
  }

  function describeField(name: keyof ModelValues): FieldDescription {
    const values = toModelValues(format, baseRecord);
    const text =
      name === 'rankingRule' ? t(`federations.models.rankingRules.${values.rankingRule}.label`) : values[name];
    return { label: t(`federations.models.fields.${name}`), text };
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveModel, handleStaleError);
  const deletion = useAction(async ({ id, name }: CompetitionModelDetails) => {
    const isConfirmed = await requestConfirmation({
      title: t('federations.models.deleteTitle', { name }),
      message: t('federations.models.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteModel({ id }).unwrap();
    closeForm(t('federations.models.deleted'));
  });

  const ruleOptions = RANKING_RULES.map((rule) => ({
    value: rule,
    label: t(`federations.models.rankingRules.${rule}.label`),
    description: t(`federations.models.rankingRules.${rule}.description`),
  }));
  const example = <LiveExample control={control} />;
  const conflictCallout = <ConflictCallout names={conflictingNames} describeField={describeField} />;
  const saveButton = (
    <Button
      label={t('federations.models.save')}
      size={isWide ? 'small' : 'regular'}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
  const actions = (
    <>
      {storedModel && (
        <IconButton
          icon="copy-outline"
          label={t('federations.models.duplicate')}
          requiresConnection
          onPress={duplicateModel}
        />
      )}
      {isWide && saveButton}
    </>
  );

  return (
    <Screen
      width="wide"
      backIcon="close"
      eyebrow={federation.name}
      title={storedModel?.name ?? t('federations.models.new')}
      actions={actions}
      footer={
        !isWide && (
          <>
            {conflictCallout}
            {saveButton}
          </>
        )
      }
    >
      <SplitLayout aside={isWide && example}>
        {isWide && conflictCallout}
        {isLocked && (
          <Callout
            icon="lock-closed"
            title={t('federations.models.lockedTitle')}
            message={t('federations.models.lockedMessage')}
            action={{ label: t('federations.models.makeCopy'), requiresConnection: true, onPress: duplicateModel }}
          />
        )}
        <NameField
          control={control}
          name="name"
          label={t('federations.models.fields.name')}
          hint={t('federations.models.nameHint')}
          autoCapitalize="sentences"
        />
        <Row gap="md" align="flex-start">
          <FigureField control={control} name="faultPoints" isDisabled={isLocked} />
          <FigureField control={control} name="refusalPoints" isDisabled={isLocked} />
        </Row>
        <Row gap="md" align="flex-start">
          <FigureField control={control} name="timeFaultPerSecond" isDisabled={isLocked} />
          <FigureField control={control} name="maxRefusals" isDisabled={isLocked} />
        </Row>
        {!isWide && example}
        <FormField
          control={control}
          name="rankingRule"
          render={(field) => (
            <OptionCardField
              {...field}
              label={t('federations.models.fields.rankingRule')}
              options={ruleOptions}
              isDisabled={isLocked}
            />
          )}
        />
        {storedModel && !storedModel.isInUse && federation.competitionModelCount > 1 && (
          <Button
            label={t('federations.models.delete')}
            icon="trash-outline"
            variant="danger"
            requiresConnection
            onPress={() => deletion.run(storedModel)}
          />
        )}
      </SplitLayout>
    </Screen>
  );
}
