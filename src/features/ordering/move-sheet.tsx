import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { parseDecimal } from '@/lib/parse-decimal';

interface MoveSheetProps {
  name: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Moves an item without dragging: for screen readers, keyboards and long lists. */
export function MoveSheet({ name, index, itemCount, onMove, onClose, children }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const form = useForm({ defaultValues: { position: '' } });
  const { submit } = useFormSubmit(form, async ({ position }) => {
    const newPosition = parseDecimal(position);
    if (newPosition !== null) onMove(newPosition - 1);
    onClose();
  });

  return (
    <Sheet
      title={name}
      subtitle={t('eventEditor.ordering.position', { position: index + 1, total: itemCount })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={submit} />}
    >
      {children}
      <Row>
        <Button
          label={t('eventEditor.ordering.moveUp')}
          icon="arrow-up"
          variant="tonal"
          size="small"
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
          style={styles.button}
        />
        <Button
          label={t('eventEditor.ordering.moveDown')}
          icon="arrow-down"
          variant="tonal"
          size="small"
          isDisabled={index === itemCount - 1}
          onPress={() => onMove(index + 1)}
          style={styles.button}
        />
      </Row>
      <FormField
        control={form.control}
        name="position"
        rules={rules.number({ min: 1, max: itemCount, isInteger: true, isOptional: true })}
        render={(field) => (
          <TextField
            {...field}
            label={t('eventEditor.ordering.moveToPosition')}
            placeholder={`1–${itemCount}`}
            inputMode="numeric"
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
