import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Callout } from '@/components/callout';

/** A field's label and its stored value as text. */
export interface FieldDescription {
  label: string;
  text: string;
}

interface ConflictCalloutProps<Name> {
  /** The `conflictingNames` of `useRecordForm`. Null renders nothing. */
  names: Name[] | null;
  describeField: (name: Name) => FieldDescription;
}

export function ConflictCallout<Name>({ names, describeField }: ConflictCalloutProps<Name>): ReactNode {
  const { t } = useTranslation();
  if (!names) return null;
  const lines = names
    .map(describeField)
    .map(({ label, text }) => `${label}: ${text || t('common.conflict.emptyValue')}`);
  const message =
    lines.length > 0 ? [t('common.conflict.overlap'), ...lines].join('\n') : t('common.conflict.noOverlap');

  return (
    <ScrollView role="alert" style={styles.container}>
      <Callout tone="warning" title={t('common.conflict.title')} message={message} />
    </ScrollView>
  );
}

// It sits above the Save button, where a long description must not push that button off the screen.
const styles = StyleSheet.create({ container: { maxHeight: 200 } });
