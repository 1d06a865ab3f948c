import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { DateField } from '@/components/date-field';
import { Column } from '@/components/layout';
import { OptionCard } from '@/components/option-card';
import { Sheet } from '@/components/sheet';
import { useNow } from '@/hooks/use-now';
import { type DateFilter, NO_DATE_FILTER } from './catalogue-params';
import { findDatePreset, listDatePresets } from './date-presets';

interface DateFilterSheetProps {
  value: DateFilter;
  onChange: (value: DateFilter) => void;
  onClose: () => void;
}

export function DateFilterSheet({ value, onChange, onClose }: DateFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useNow();
  const selectedPreset = findDatePreset(value, today);
  const [isCustom, setIsCustom] = useState(!selectedPreset);
  const [dateFrom, setDateFrom] = useState(value.dateFrom ?? '');
  const [dateTo, setDateTo] = useState(value.dateTo ?? '');
  const isReversed = dateTo !== '' && dateTo < dateFrom;

  function applyFilter(filter: DateFilter): void {
    onClose();
    onChange({ ...NO_DATE_FILTER, ...filter });
  }

  if (isCustom) {
    return (
      <Sheet
        title={t('events.dates.custom')}
        onClose={onClose}
        footer={
          <>
            <Button
              label={t('events.dates.apply')}
              isDisabled={isReversed || (!dateFrom && !dateTo)}
              onPress={() => applyFilter({ dateFrom: dateFrom || undefined, dateTo: dateTo || undefined })}
            />
            <Button label={t('common.back')} variant="quiet" onPress={() => setIsCustom(false)} />
          </>
        }
      >
        <DateField label={t('events.dates.from')} value={dateFrom} onChange={setDateFrom} isClearable />
        <DateField
          label={t('events.dates.to')}
          value={dateTo}
          onChange={setDateTo}
          minimumDate={dateFrom || undefined}
          error={isReversed ? t('events.dates.reversed') : undefined}
          isClearable
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('events.filters.dates')} onClose={onClose}>
      <Column gap="sm" role="radiogroup" aria-label={t('events.filters.dates')}>
        {listDatePresets(today).map(({ name, filter }) => (
          <OptionCard
            key={name}
            label={t(`events.dates.presets.${name}`)}
            isSelected={name === selectedPreset?.name}
            onPress={() => applyFilter(filter)}
          />
        ))}
        <OptionCard label={t('events.dates.custom')} isSelected={!selectedPreset} onPress={() => setIsCustom(true)} />
      </Column>
    </Sheet>
  );
}
