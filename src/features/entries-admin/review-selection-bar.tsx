import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { SelectionBar } from '@/components/selection-bar';
import { useIsWide } from '@/hooks/use-is-wide';
import type { Rejection } from './rejection-sheet';
import { getDecidableEntries, listEntries, type ReviewRow } from './review-rows';
import { useEntryDecisions } from './use-entry-decisions';

interface ReviewSelectionBarProps {
  eventId: string;
  rows: ReviewRow[];
  onDecided: () => void;
  onReject: (rejection: Rejection) => void;
}

export function ReviewSelectionBar({ eventId, rows, onDecided, onReject }: ReviewSelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const { accept, reinstate, isRunning } = useEntryDecisions(eventId, onDecided);
  const { acceptable, rejectable, reinstatable } = getDecidableEntries(listEntries(rows));
  const isWide = useIsWide();
  const acceptLabel = t('entriesAdmin.accept.confirm', { count: acceptable.length });
  const buttonProps = { size: 'small', requiresConnection: true } as const;
  return (
    <SelectionBar label={t(isWide ? 'entriesAdmin.table.selected' : 'sport.dogCount', { count: rows.length })}>
      <Row wrap justify="flex-end" style={styles.buttons}>
        {rejectable.length > 0 && (
          <Button
            {...buttonProps}
            label={t('entriesAdmin.reject.label')}
            variant="tonal"
            onPress={() => onReject({ entries: rejectable })}
          />
        )}
        {acceptable.length > 0 && (
          <Button
            {...buttonProps}
            label={isWide ? acceptLabel : t('entriesAdmin.accept.label')}
            aria-label={acceptLabel}
            isLoading={isRunning}
            onPress={() => accept(acceptable)}
          />
        )}
        {reinstatable.length > 0 && (
          <Button
            {...buttonProps}
            label={t('entriesAdmin.reinstate.confirm', { count: reinstatable.length })}
            isLoading={isRunning}
            onPress={() => reinstate(reinstatable)}
          />
        )}
      </Row>
    </SelectionBar>
  );
}

const styles = StyleSheet.create({ buttons: { maxWidth: '100%' } });
