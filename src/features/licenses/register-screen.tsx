import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type RegisteredLicense, useLazyExportFederationLicensesQuery } from '@/api/generated';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { HeaderAction } from '@/features/common/header-action';
import { getQueryData, QueryView } from '@/features/common/query-view';
import { useCsvExport } from '@/features/common/use-csv-export';
import { useEndlessList } from '@/features/common/use-endless-list';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useProfile } from '@/hooks/use-profile';
import { navigateBack } from '@/lib/navigate-back';
import { LicenseSheet } from './license-sheet';
import { type RegisterFilter, RegisterFilters } from './register-filters';
import { RegisterRow } from './register-row';

export function RegisterScreen({ federationId }: { federationId: string }): ReactNode {
  const { t } = useTranslation();
  const membership = useProfile()?.memberships.find(({ orgId }) => orgId === federationId);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<RegisterFilter>({ status: 'approved' });
  const [openLicense, setOpenLicense] = useState<RegisteredLicense | null>(null);
  const search = useDebouncedValue(searchText).trim() || undefined;
  const queryArguments = { id: federationId, search, ...filter };
  const list = useEndlessList('listFederationLicenses', queryArguments);
  const [exportLicenses] = useLazyExportFederationLicensesQuery();
  const csvExport = useCsvExport((language) => exportLicenses({ ...queryArguments, language }));

  const page = getQueryData(list);
  const licenses: RegisteredLicense[] = page ? list.items : [];
  const seasonStartMonth = page?.seasonStartMonth ?? 1;
  const isFiltered = !!(search || filter.season) || (!!filter.status && filter.status !== 'approved');
  const exportAction = {
    label: t('common.exportCsv'),
    icon: 'download-outline',
    requiresConnection: true,
    isDisabled: licenses.length === 0 || csvExport.isRunning,
    onPress: csvExport.run,
  } as const;

  function changeSearchText(text: string): void {
    // A search covers every status, so that a pending or revoked license is found too.
    if (searchText === '') setFilter({ season: filter.season });
    setSearchText(text);
  }

  function clearFilters(): void {
    setSearchText('');
    setFilter({});
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('licenses.noMatchesTitle')}
      message={t('common.noMatches')}
      action={{ label: t('licenses.register.clearFilters'), variant: 'secondary', onPress: clearFilters }}
    />
  ) : (
    <EmptyState icon="ribbon" title={t('licenses.own.emptyTitle')} message={t('licenses.register.emptyMessage')} />
  );
  return (
    <>
      <ListScreen
        width="wide"
        eyebrow={membership?.orgName}
        title={t('licenses.register.title')}
        onBack={() => navigateBack('/queue')}
        actions={membership && <HeaderAction {...exportAction} />}
        toolbar={
          membership && <SearchField label={t('licenses.searchLabel')} value={searchText} onChange={changeSearchText} />
        }
        listHeader={
          page && (
            <>
              <RegisterFilters value={filter} onChange={setFilter} federation={page} />
              {licenses.length > 0 && (
                <Text variant="caption" aria-live="polite">
                  {t('licenses.register.count', { count: page.totalCount })}
                </Text>
              )}
            </>
          )
        }
        items={licenses}
        getItemKey={({ id }) => id}
        renderItem={(license, index) => (
          <RegisterRow
            license={license}
            seasonStartMonth={seasonStartMonth}
            isFirst={index === 0}
            isLast={index === licenses.length - 1}
            onOpen={() => setOpenLicense(license)}
          />
        )}
        itemGap="none"
        onEndReached={list.loadMore}
        onRefresh={list.refetch}
        placeholder={
          <QueryView query={list} skeleton="rows">
            {() => emptyState}
          </QueryView>
        }
      />
      {openLicense && (
        <LicenseSheet
          federationId={federationId}
          license={licenses.find(({ id }) => id === openLicense.id) ?? openLicense}
          seasonStartMonth={seasonStartMonth}
          onClose={() => setOpenLicense(null)}
        />
      )}
    </>
  );
}
