import { formatSeason } from '@domain/seasons';
import { normalizeLine } from '@domain/user-text';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Level, type RegisteredLicense, useAmendLicenseMutation, useRevokeLicenseMutation } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { ConflictCallout, type FieldDescription } from '@/features/common/conflict-callout';
import { ReasonSheet } from '@/features/common/reason-sheet';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { useRecordForm } from '@/features/common/use-record-form';
import { showToast } from '@/lib/toast';
import { RejectionSheet } from './decision-sheets';
import { LicenseDetails, type LicenseViewProps } from './license-details';
import { LevelField, LicenseNumberField } from './license-fields';
import { useLicenseDecisions } from './use-license-decisions';

interface LicenseSheetProps extends LicenseViewProps {
  federationId: string;
  onClose: () => void;
}

interface DetailsSheetProps extends LicenseSheetProps {
  hasChanges?: boolean;
  /** The footer's two buttons. */
  actions?: { destructive: ButtonProps; primary: ButtonProps };
  children?: ReactNode;
}

function DetailsSheet({
  license,
  seasonStartMonth,
  hasChanges,
  actions,
  onClose,
  children,
}: DetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const subtitle = t('licenses.details.subtitle', { season: formatSeason(license.season, seasonStartMonth) });
  return (
    <Sheet
      title={license.dog.name}
      subtitle={subtitle}
      hasChanges={hasChanges}
      onClose={onClose}
      footer={
        actions && (
          <Row>
            <Button {...actions.destructive} variant="danger" requiresConnection style={styles.action} />
            <Button {...actions.primary} requiresConnection style={styles.action} />
          </Row>
        )
      }
    >
      <LicenseDetails license={license} seasonStartMonth={seasonStartMonth} />
      {children}
    </Sheet>
  );
}

function ReviewSheet(props: LicenseSheetProps): ReactNode {
  const { license, federationId, onClose } = props;
  const { t } = useTranslation();
  const { approveLicenses } = useLicenseDecisions(federationId);
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useForm({ defaultValues: { number: '', level: license.previousLicense?.level ?? null } });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { submit, isSubmitting } = useFormSubmit(form, async ({ number, level }) => {
    await approveLicenses({ licenseIds: [license.id], number: normalizeLine(number) || undefined, level });
    onClose();
  });
  const numberHint = t(
    license.previousLicense ? 'licenses.decision.renewalNumberHint' : 'licenses.decision.newNumberHint',
  );
  return (
    <DetailsSheet
      {...props}
      hasChanges={isDirty}
      actions={{
        destructive: { label: t('licenses.decision.reject'), onPress: () => setIsRejecting(true) },
        primary: { label: t('licenses.decision.approve'), isLoading: isSubmitting, onPress: submit },
      }}
    >
      <FormField control={control} name="level" render={(field) => <LevelField {...field} />} />
      <FormField
        control={control}
        name="number"
        render={(field) => (
          <LicenseNumberField
            {...field}
            placeholder={t('licenses.decision.automatic')}
            hint={numberHint}
            onSubmitEditing={submit}
          />
        )}
      />
      {isRejecting && (
        <RejectionSheet
          federationId={federationId}
          licenses={[license]}
          onRejected={onClose}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </DetailsSheet>
  );
}

interface LicenseValues {
  number: string;
  level: Level | null;
}

function toAmendmentValues({ number, level }: RegisteredLicense): LicenseValues {
  return { number: number ?? '', level };
}

function AmendmentSheet(props: LicenseSheetProps): ReactNode {
  const { license, onClose } = props;
  const { t } = useTranslation();
  const rules = useFieldRules();
  const [amendLicense] = useAmendLicenseMutation();
  const [revokeLicense] = useRevokeLicenseMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const { form, isDirty, baseRecord, conflictingNames, handleStaleError } = useRecordForm(license, toAmendmentValues);
  const { control } = form;

  async function saveAmendment(values: LicenseValues): Promise<void> {
    const base = { number: baseRecord.number, level: baseRecord.level };
    await amendLicense({ id: license.id, licenseAmendment: { ...values, base } }).unwrap();
    showToast({ message: t('common.saved') });
    onClose();
  }

  function describeField(name: keyof LicenseValues): FieldDescription {
    return {
      label: t(name === 'level' ? 'sport.level' : 'licenses.numberLabel'),
      text: String(baseRecord[name] ?? ''),
    };
  }

  const { submit, isSubmitting } = useFormSubmit(form, saveAmendment, handleStaleError);

  async function confirmRevocation(reason: string): Promise<void> {
    await revokeLicense({ id: license.id, licenseRevocation: { reason } }).unwrap();
    showToast({ message: t('licenses.register.revoked') });
    onClose();
  }
  return (
    <DetailsSheet
      {...props}
      hasChanges={isDirty}
      actions={{
        destructive: { label: t('licenses.register.revoke'), onPress: () => setIsRevoking(true) },
        primary: { label: t('common.save'), isDisabled: !isDirty, isLoading: isSubmitting, onPress: submit },
      }}
    >
      <FormField control={control} name="level" render={(field) => <LevelField {...field} />} />
      <FormField
        control={control}
        name="number"
        rules={rules.required}
        render={(field) => <LicenseNumberField {...field} onSubmitEditing={submit} />}
      />
      <ConflictCallout names={conflictingNames} describeField={describeField} />
      {isRevoking && (
        <ReasonSheet
          title={t('licenses.register.revokeTitle', { name: license.dog.name })}
          message={t('licenses.register.revokeMessage')}
          confirmLabel={t('licenses.register.revokeConfirm')}
          onConfirm={confirmRevocation}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </DetailsSheet>
  );
}

/** Shows an officer a license, with the actions that its status allows. */
export function LicenseSheet(props: LicenseSheetProps): ReactNode {
  if (props.license.status === 'pending') return <ReviewSheet {...props} />;
  if (props.license.status === 'approved') return <AmendmentSheet {...props} />;
  return <DetailsSheet {...props} />;
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
