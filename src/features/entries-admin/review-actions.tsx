import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type EntryReview,
  type ManagedEvent,
  useGetManagedEventQuery,
  useLazyExportEntriesQuery,
} from '@/api/generated';
import { Button, type ButtonProps } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/features/common/use-action';
import { useEventActions } from '@/features/event-editor/use-event-actions';
import { useLanguage } from '@/hooks/use-language';
import { printTables } from '@/lib/print-tables';
import { shareFile } from '@/lib/share-file';
import { createEntriesPrintout } from './entries-printout';
import { MessageSheet } from './message-sheet';
import type { ReviewRow } from './review-rows';

function CloseEntriesButton({ event, size }: { event: ManagedEvent } & Pick<ButtonProps, 'size'>): ReactNode {
  const { t } = useTranslation();
  const { closeEntries, isRunning } = useEventActions(event);
  if (!event.allowedActions.includes('close_entries')) return null;
  return (
    <Button
      label={t('eventEditor.closeEntries.action')}
      size={size}
      requiresConnection
      isLoading={isRunning}
      onPress={closeEntries}
    />
  );
}

interface ReviewActionsProps {
  eventId: string;
  review: EntryReview;
  /** The rows that the filters and the search leave, which are the ones printed. */
  rows: ReviewRow[];
  /** Puts the actions in a sheet behind one button. */
  isCompact: boolean;
}

export function ReviewActions({ eventId, review, rows, isCompact }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: event } = useGetManagedEventQuery({ id: eventId });
  const [exportEntries] = useLazyExportEntriesQuery();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isMessageOpen, setIsMessageOpen] = useState(false);
  const csvExport = useAction(async () => shareFile(await exportEntries({ id: eventId, language }).unwrap()));
  const printing = useAction(() => printTables([createEntriesPrintout(t, review, rows)]));

  function closeSheets(): void {
    setIsMessageOpen(false);
    setIsMenuOpen(false);
  }

  const size = isCompact ? 'regular' : 'small';
  const actions: ButtonProps[] = [
    {
      label: t('common.exportCsv'),
      icon: 'download-outline',
      requiresConnection: true,
      isLoading: csvExport.isRunning,
      onPress: csvExport.run,
    },
    { label: t('common.print'), icon: 'print-outline', isDisabled: rows.length === 0, onPress: printing.run },
    {
      label: t('entriesAdmin.message.title'),
      icon: 'megaphone-outline',
      requiresConnection: true,
      onPress: () => setIsMessageOpen(true),
    },
  ];
  const content = (
    <>
      {actions.map((action) => (
        <Button key={action.label} {...action} variant="secondary" size={size} />
      ))}
      {event && <CloseEntriesButton event={event} size={size} />}
      {isMessageOpen && <MessageSheet eventId={eventId} onClose={closeSheets} />}
    </>
  );

  if (!isCompact) return content;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('entriesAdmin.actions')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <Sheet
          title={t('entriesAdmin.actions')}
          subtitle={t('entriesAdmin.actionsHint')}
          onClose={() => setIsMenuOpen(false)}
        >
          {content}
        </Sheet>
      )}
    </>
  );
}
