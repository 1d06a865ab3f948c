import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Callout } from '@/components/callout';

/** One field that both editors changed, with the other editor's value as text. */
export interface FieldConflict {
  label: string;
  text: string;
}

export function ConflictCallout({ conflicts }: { conflicts: FieldConflict[] }): ReactNode {
  const { t } = useTranslation();
  const lines = conflicts.map(({ label, text }) => `${label}: ${text || t('eventEditor.conflict.emptyValue')}`);
  const message =
    lines.length > 0 ? [t('eventEditor.conflict.overlap'), ...lines].join('\n') : t('eventEditor.conflict.noOverlap');

  return (
    <ScrollView role="alert" style={styles.container}>
      <Callout tone="warning" title={t('eventEditor.conflict.title')} message={message} />
    </ScrollView>
  );
}

// It sits above the Save button, where a long description must not push that button off the screen.
const styles = StyleSheet.create({ container: { maxHeight: 200 } });
