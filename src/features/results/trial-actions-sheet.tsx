import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLazyExportCombinedResultsQuery, useLazyExportTrialResultsQuery } from '@/api/generated';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { formatCourseFigures } from '@/features/common/course-figures';
import { formatTrialName } from '@/features/common/trial-names';
import { useAction } from '@/features/common/use-action';
import { useCsvExport } from '@/features/common/use-csv-export';
import { useShareLink } from '@/features/common/use-share-link';
import { useFormat } from '@/hooks/use-format';
import { printTables } from '@/lib/print-tables';
import { type CompetitorTable, toPrintedTable } from './competitor-table';
import type { TrialContent, TrialTab } from './use-trial-content';

interface TrialActionsSheetProps {
  tab: TrialTab;
  content: TrialContent;
  onClose: () => void;
}

/** Shares, prints or exports the selected tab. It stays open, because iOS presents those dialogs from it. */
export function TrialActionsSheet({
  tab,
  content: { trial, table, status },
  onClose,
}: TrialActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shareLink = useShareLink();
  const [exportTrialResults] = useLazyExportTrialResultsQuery();
  const [exportCombinedResults] = useLazyExportCombinedResultsQuery();
  const isCombined = tab === 'combined';
  const trialName = isCombined
    ? `${t('sport.levelNumber', { level: trial.level })} · ${trial.sizeCategory}`
    : formatTrialName(t, trial);
  const title = `${t(`results.tab.${tab}`)} · ${trialName}`;

  const printAction = useAction((printedTable: CompetitorTable) => {
    const details = [
      trial.event.title,
      format.date(trial.date),
      !isCombined && formatCourseFigures(t, trial),
      t(`results.status.${status}`),
    ];
    return printTables([{ title, subtitle: details.filter(Boolean).join(' · '), ...toPrintedTable(t, printedTable) }]);
  });
  const exportResults = isCombined ? exportCombinedResults : exportTrialResults;
  const exportAction = useCsvExport((language) => exportResults({ id: trial.id, language }));

  function openEventDay(): void {
    onClose();
    router.navigate(`/events/${trial.event.id}/day`);
  }
  const hasRows = !!table?.rows.length;
  return (
    <Sheet title={title} subtitle={trial.event.title} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="link-outline"
          title={t('results.shareLink')}
          onPress={() => shareLink(`${trial.event.title} · ${title}`, `/trials/${trial.id}?tab=${tab}`)}
        />
        {hasRows && <ListRow icon="print-outline" title={t('common.print')} onPress={() => printAction.run(table)} />}
        {hasRows && tab !== 'startList' && (
          <ListRow icon="download-outline" title={t('common.exportCsv')} onPress={exportAction.run} />
        )}
        <ListRow icon="calendar-outline" title={t('results.seeSchedule')} onPress={openEventDay} />
      </RowGroup>
    </Sheet>
  );
}
