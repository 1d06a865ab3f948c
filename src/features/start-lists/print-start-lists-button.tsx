import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchOnce } from '@/api/fetch-once';
import { type ManagedEvent, type ManagedTrial, useLazyListManagedStartListsQuery } from '@/api/generated';
import { RadioChipField } from '@/components/chip-fields';
import { IconTile } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { HeaderAction } from '@/features/common/header-action';
import { useAction } from '@/features/common/use-action';
import { formatRingName } from '@/features/event-editor/ring-rows';
import { printTables } from '@/lib/print-tables';
import { createStartListTable, type PrintLayout } from './start-list-tables';

interface PrintStartListsButtonProps {
  event: ManagedEvent;
  /** The trials to print, in page order. Each must have a start list. */
  trials: ManagedTrial[];
  isDisabled?: boolean;
}

const LAYOUTS: PrintLayout[] = ['startList', 'scribeSheet'];
const LAYOUT_ICONS = { startList: 'list', scribeSheet: 'clipboard' } as const;

/** Prints the saved order of `trials`, or of one day's ring among them, as start lists or as scribe sheets. */
export function PrintStartListsButton({ event, trials, isDisabled }: PrintStartListsButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [fetchStartLists] = useLazyListManagedStartListsQuery();
  const [selectedRingName, setSelectedRingName] = useState<string | null>(null);
  const ringNames = [...new Set(trials.map((trial) => formatRingName(t, trial)))];
  const printedTrials = trials.filter(
    (trial) => selectedRingName === null || formatRingName(t, trial) === selectedRingName,
  );

  const { run: printLayout, isRunning } = useAction(async (layout: PrintLayout) => {
    const trialId = printedTrials.length === 1 ? printedTrials[0]?.id : undefined;
    const { items } = await fetchOnce(fetchStartLists({ id: event.id, trialId }));
    const startersByTrialId = new Map(items.map((startList) => [startList.trialId, startList.starters]));
    // The sheet stays open meanwhile: iOS cannot present the print dialog while a modal is closing.
    await printTables(
      printedTrials.map((trial) =>
        createStartListTable(t, layout, event.title, trial, startersByTrialId.get(trial.id) ?? []),
      ),
    );
    setIsOpen(false);
  });

  return (
    <>
      <HeaderAction
        label={t('common.print')}
        icon="print-outline"
        requiresConnection
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('common.print')}
          subtitle={t('startLists.print.message', { count: printedTrials.length })}
          onClose={() => setIsOpen(false)}
        >
          {ringNames.length > 1 && (
            <RadioChipField
              label={t('startLists.print.ring')}
              options={[
                { value: null, label: t('startLists.print.allRings') },
                ...ringNames.map((name) => ({ value: name, label: name })),
              ]}
              value={selectedRingName}
              onChange={setSelectedRingName}
            />
          )}
          <RowGroup>
            {LAYOUTS.map((layout) => (
              <ListRow
                key={layout}
                leading={<IconTile name={LAYOUT_ICONS[layout]} />}
                title={t(`startLists.print.layouts.${layout}`)}
                subtitle={t(`startLists.print.descriptions.${layout}`)}
                disabled={isRunning}
                onPress={() => printLayout(layout)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
