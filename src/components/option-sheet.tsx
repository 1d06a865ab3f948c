import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { matchesSearch } from '@/lib/matches-search';
import { Column } from './layout';
import type { Option } from './option';
import { OptionCard } from './option-card';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { VirtualList } from './virtual-list';

const MAX_UNSEARCHABLE_OPTION_COUNT = 12;

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value>({ title, options, value, onChange, onClose }: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  function renderOption({ value: optionValue, ...option }: Option<Value>): React.JSX.Element {
    function selectOption(): void {
      onClose();
      onChange(optionValue);
    }
    return (
      <OptionCard key={String(optionValue)} {...option} isSelected={optionValue === value} onPress={selectOption} />
    );
  }

  if (options.length <= MAX_UNSEARCHABLE_OPTION_COUNT) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Column gap="sm" role="radiogroup" aria-label={title}>
          {options.map(renderOption)}
        </Column>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <SearchField label={t('common.search')} value={search} onChange={setSearch} />
      <VirtualList
        role="radiogroup"
        aria-label={title}
        data={options.filter((option) => matchesSearch(option.label, search))}
        renderItem={({ item }) => <View style={styles.row}>{renderOption(item)}</View>}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="textSecondary" align="center">
            {t('common.noMatches')}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.sm } });
