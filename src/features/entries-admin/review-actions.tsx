import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type EntryReview, useGetManagedEventQuery, useLazyExportEntriesQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/features/common/use-action';
import { useCsvExport } from '@/features/common/use-csv-export';
import { CloseEntriesButton } from '@/features/event-editor/close-entries-button';
import { useIsOffline } from '@/hooks/use-is-offline';
import { printTables } from '@/lib/print-tables';
import { createEntriesPrintout } from './entries-printout';
import { filterRows, type ReviewRow } from './review-rows';
import { useMessageSheetProps } from './use-message-sheet-props';

interface ActionSheetProps {
  eventId: string;
  page: 'menu' | 'message';
  menuFooter: ReactNode;
  onClose: () => void;
  /** The menu's rows. */
  children: ReactNode;
}

/** The message replaces the menu within one sheet, because iOS drops a modal that opens while another closes. */
function ActionSheet({ eventId, page, menuFooter, onClose, children }: ActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const messageProps = useMessageSheetProps(eventId, onClose);
  const menuProps = { title: t('entriesAdmin.actions'), footer: menuFooter, onClose, children };
  return <Sheet {...(page === 'message' ? messageProps : menuProps)} />;
}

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
  const isOffline = useIsOffline();
  const { data: event } = useGetManagedEventQuery({ id: eventId });
  const [exportEntries] = useLazyExportEntriesQuery();
  const [sheetPage, setSheetPage] = useState<ActionSheetProps['page'] | null>(null);
  const csvExport = useCsvExport((language) => exportEntries({ id: eventId, language }));
  const printedRows = rows.length > 0 ? rows : filterRows(review.participants, { status: 'accepted', trialId: null });
  const printing = useAction(() => printTables([createEntriesPrintout(t, review, printedRows)]));
  const closeSheet = (): void => setSheetPage(null);

  const actions = [
    {
      label: t('entriesAdmin.message.title'),
      description: t('entriesAdmin.message.summary'),
      icon: 'megaphone-outline',
      isDisabled: isOffline,
      onPress: () => setSheetPage('message'),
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

  const headerButtons = (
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
    </>
  );
  return (
    <>
      {isCompact ? (
        <IconButton icon="ellipsis-horizontal" label={t('entriesAdmin.actions')} onPress={() => setSheetPage('menu')} />
      ) : (
        headerButtons
      )}
      {sheetPage && (
        <ActionSheet
          eventId={eventId}
          page={sheetPage}
          menuFooter={event && canCloseEntries && <CloseEntriesButton event={event} onClosed={closeSheet} />}
          onClose={closeSheet}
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
        </ActionSheet>
      )}
    </>
  );
}
