import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Row } from '@/components/layout';
import type { OrderDraft } from './use-order-draft';

/** The footer of an unsaved order. After a conflict, the user chooses between the two orders. */
export function OrderDraftActions<Item>({ draft }: { draft: OrderDraft<Item> }): ReactNode {
  const { t } = useTranslation();
  const { hasConflict } = draft;

  return (
    <>
      {hasConflict && (
        <Callout
          tone="warning"
          title={t('eventEditor.ordering.conflictTitle')}
          message={t('eventEditor.ordering.conflictMessage')}
        />
      )}
      <Row align="stretch">
        <Button
          label={t(hasConflict ? 'eventEditor.ordering.loadSaved' : 'common.discard.confirm')}
          variant="secondary"
          size="small"
          isDisabled={draft.isSaving}
          onPress={draft.discardChanges}
          style={styles.button}
        />
        <Button
          label={t(hasConflict ? 'eventEditor.ordering.saveOwn' : 'eventEditor.ordering.save')}
          size="small"
          requiresConnection
          isLoading={draft.isSaving}
          onPress={draft.saveChanges}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, minHeight: 52 } });
