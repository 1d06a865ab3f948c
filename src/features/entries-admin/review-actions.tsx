import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type EntryReview, useGetManagedEventQuery, useLazyExportEntriesQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/features/common/use-action';
import { CloseEntriesButton } from '@/features/event-editor/close-entries-button';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useLanguage } from '@/hooks/use-language';
import { printTables } from '@/lib/print-tables';
import { shareFile } from '@/lib/share-file';
import { createEntriesPrintout } from './entries-printout';
import { MessageSheet } from './message-sheet';
import { filterRows, type ReviewRow } from './review-rows';

interface ReviewActionsProps {
  eventId: string;
  review: EntryReview;
  /** The rows that the filters and the search leave. When there are none, the accepted entries are printed instead. */
  rows: ReviewRow[];
  /** Puts the actions in a sheet behind one button. */
  isCompact: boolean;
}

export function ReviewActions({ eventId, review, rows, isCompact }: ReviewActionsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { data: event } = useGetManagedEventQuery({ id: eventId });
  const [exportEntries] = useLazyExportEntriesQuery();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isMessageOpen, setIsMessageOpen] = useState(false);
  const csvExport = useAction(async () => shareFile(await exportEntries({ id: eventId, language }).unwrap()));
  const printedRows = rows.length > 0 ? rows : filterRows(review.participants, { status: 'accepted', trialId: null });
  const printing = useAction(() => printTables([createEntriesPrintout(t, review, printedRows)]));

  function closeSheets(): void {
    setIsMessageOpen(false);
    setIsMenuOpen(false);
  }

  const actions = [
    {
      label: t('entriesAdmin.message.title'),
      description: t('entriesAdmin.message.summary'),
      icon: 'megaphone-outline',
      isDisabled: isOffline,
      onPress: () => setIsMessageOpen(true),
    },
    {
      label: t('common.exportCsv'),
      description: t('entriesAdmin.exportSummary'),
      icon: 'download-outline',
      isDisabled: isOffline || csvExport.isRunning,
      onPress: csvExport.run,
    },
    {
      label: t('common.print'),
      description: t('entriesAdmin.printSummary', { count: printedRows.length }),
      icon: 'print-outline',
      isDisabled: printedRows.length === 0,
      onPress: printing.run,
    },
  ] as const;
  const canCloseEntries = event?.allowedActions.includes('close_entries');
  const messageSheet = isMessageOpen && <MessageSheet eventId={eventId} onClose={closeSheets} />;

  if (!isCompact) {
    return (
      <>
        {actions.map(({ label, icon, isDisabled, onPress }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant="secondary"
            size="small"
            isDisabled={isDisabled}
            onPress={onPress}
          />
        ))}
        {event && canCloseEntries && <CloseEntriesButton event={event} size="small" />}
        {messageSheet}
      </>
    );
  }
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('entriesAdmin.actions')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <Sheet
          title={t('entriesAdmin.actions')}
          onClose={closeSheets}
          footer={event && canCloseEntries && <CloseEntriesButton event={event} onClosed={closeSheets} />}
        >
          <RowGroup>
            {actions.map(({ label, description, icon, isDisabled, onPress }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={description}
                leading={<IconTile name={icon} />}
                color={isDisabled ? 'textSecondary' : undefined}
                disabled={isDisabled}
                onPress={onPress}
              />
            ))}
          </RowGroup>
          {messageSheet}
        </Sheet>
      )}
    </>
  );
}
