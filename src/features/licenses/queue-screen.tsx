import { LIMITS } from '@domain/limits';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type OwnMembership, type RegisteredLicense, useListAffiliationsQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListScreen } from '@/components/list-screen';
import { Screen } from '@/components/screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { SearchField } from '@/components/search-field';
import { SegmentedControl } from '@/components/segmented-control';
import { SelectionBar } from '@/components/selection-bar';
import { SPACING } from '@/constants/theme';
import { HeaderAction } from '@/features/common/header-action';
import { getQueryData, QueryView } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useEndlessList } from '@/features/common/use-endless-list';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { AffiliationRequests } from '@/features/federations/affiliation-requests';
import { OfficerTab } from '@/features/federations/officer-tab';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { useIsWide } from '@/hooks/use-is-wide';
import { BulkApprovalSheet, RejectionSheet } from './decision-sheets';
import { LicenseSheet } from './license-sheet';
import { QueueHeaderRow, QueueRow } from './queue-row';
import { useLicenseDecisions } from './use-license-decisions';

/** From this window width the affiliation requests fit beside the table. */
const ASIDE_MIN_WINDOW_WIDTH = 1280;

type OpenSheet =
  { kind: 'review'; license: RegisteredLicense } | { kind: 'approval' | 'rejection'; licenses: RegisteredLicense[] };

function FederationQueue({ membership: { orgId: federationId, orgName } }: { membership: OwnMembership }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { width: windowWidth } = useWindowDimensions();
  const affiliationsQuery = useListAffiliationsQuery({ id: federationId, status: 'pending' });
  const [chosenSection, setChosenSection] = useState<'licenses' | 'affiliations' | null>(null);
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const search = useDebouncedValue(searchText).trim() || undefined;
  const list = useEndlessList('listFederationLicenses', {
    id: federationId,
    status: 'pending',
    order: 'oldest',
    search,
    limit: LIMITS.pageSize,
  });
  const refetchRequests = (): unknown => Promise.all([list.refetch(), affiliationsQuery.refetch()]);
  useRefetchOnReturn(refetchRequests);
  const { approveLicenses } = useLicenseDecisions(federationId);
  const quickApproval = useAction(({ id, dog }: RegisteredLicense) => approveLicenses({ licenseIds: [id] }, dog.name));
  const approveRow = useDoubleTapGuard(quickApproval.run);

  const affiliationCount = affiliationsQuery.data?.items.length ?? 0;
  const hasAside = affiliationCount > 0 && windowWidth >= ASIDE_MIN_WINDOW_WIDTH;
  const hasSections = affiliationCount > 0 && !hasAside;
  const page = getQueryData(list);
  const licenses: RegisteredLicense[] = page ? list.items : [];
  const hasNoLicenses = page?.totalCount === 0 && !search && !list.isStale;
  const section = chosenSection ?? (hasNoLicenses ? 'affiliations' : 'licenses');
  const seasonStartMonth = page?.seasonStartMonth ?? 1;
  // Decided and filtered-out requests leave the selection with the list.
  const selection = licenses.filter(({ id }) => selectedIds.includes(id));
  const closeSheet = (): void => setOpenSheet(null);
  const registerAction = {
    label: t('licenses.queue.register'),
    icon: 'albums-outline',
    onPress: () => router.push(`/federations/${federationId}/licenses`),
  } as const;

  const sectionOptions = [
    { value: 'licenses', label: t('licenses.queue.licenses') },
    { value: 'affiliations', label: t('licenses.queue.affiliations', { requestCount: affiliationCount }) },
  ] as const;
  const frame: ScreenFrameProps = {
    width: 'wide',
    eyebrow: orgName,
    title: t('navigation.destinations.queue'),
    subtitle: page && t('licenses.queue.count', { count: page.totalCount }),
    actions: <HeaderAction {...registerAction} />,
    onRefresh: refetchRequests,
    toolbar: hasSections && (
      <SegmentedControl options={[...sectionOptions]} value={section} onChange={setChosenSection} />
    ),
  };

  if (hasSections && section === 'affiliations') {
    return (
      <Screen {...frame}>
        <AffiliationRequests federationId={federationId} />
      </Screen>
    );
  }

  function renderRow(license: RegisteredLicense, index: number): ReactNode {
    return (
      <>
        {index === 0 && (
          <QueueHeaderRow
            isAllSelected={selection.length === licenses.length}
            onSelectAll={(isSelected) => setSelectedIds(isSelected ? licenses.map(({ id }) => id) : [])}
          />
        )}
        <QueueRow
          license={license}
          seasonStartMonth={seasonStartMonth}
          isLast={index === licenses.length - 1}
          isSelected={selectedIds.includes(license.id)}
          isBusy={quickApproval.isRunning}
          onSelect={(isSelected) =>
            setSelectedIds(isSelected ? [...selectedIds, license.id] : selectedIds.filter((id) => id !== license.id))
          }
          onOpen={() => setOpenSheet({ kind: 'review', license })}
          onApprove={() => approveRow(license)}
          onReject={() => setOpenSheet({ kind: 'rejection', licenses: [license] })}
        />
      </>
    );
  }

  const emptyState = search ? (
    <EmptyState
      icon="search"
      title={t('licenses.noMatchesTitle')}
      message={t('common.noMatches')}
      action={{ label: t('common.clear'), variant: 'secondary', onPress: () => setSearchText('') }}
    />
  ) : (
    <EmptyState
      icon="checkmark-done"
      title={t('licenses.queue.emptyTitle')}
      message={t('licenses.queue.emptyMessage')}
      action={{ ...registerAction, variant: 'secondary' }}
    />
  );
  return (
    <>
      <ListScreen
        {...frame}
        items={licenses}
        getItemKey={({ id }) => id}
        renderItem={renderRow}
        itemGap="none"
        onEndReached={list.loadMore}
        listHeader={
          (licenses.length > 0 || !!search || searchText !== '') && (
            <SearchField label={t('licenses.searchLabel')} value={searchText} onChange={setSearchText} />
          )
        }
        placeholder={
          <QueryView query={list} skeleton="rows">
            {() => emptyState}
          </QueryView>
        }
        aside={
          hasAside && (
            <View style={styles.aside}>
              <AffiliationRequests federationId={federationId} />
            </View>
          )
        }
        footer={
          selection.length > 0 && (
            <SelectionBar
              label={
                isWide
                  ? t('licenses.queue.selected', { count: selection.length })
                  : `${selection.length} / ${page?.totalCount}`
              }
            >
              <Button
                label={t('licenses.decision.reject')}
                variant="tonal"
                size="small"
                requiresConnection
                onPress={() => setOpenSheet({ kind: 'rejection', licenses: selection })}
              />
              <Button
                label={t('licenses.decision.approve')}
                size="small"
                requiresConnection
                onPress={() => setOpenSheet({ kind: 'approval', licenses: selection })}
              />
            </SelectionBar>
          )
        }
      />
      {openSheet?.kind === 'review' && (
        <LicenseSheet
          federationId={federationId}
          license={openSheet.license}
          seasonStartMonth={seasonStartMonth}
          onClose={closeSheet}
        />
      )}
      {openSheet?.kind === 'approval' && (
        <BulkApprovalSheet federationId={federationId} licenses={openSheet.licenses} onClose={closeSheet} />
      )}
      {openSheet?.kind === 'rejection' && (
        <RejectionSheet federationId={federationId} licenses={openSheet.licenses} onClose={closeSheet} />
      )}
    </>
  );
}

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <OfficerTab title={t('navigation.destinations.queue')}>
      {(membership) => <FederationQueue membership={membership} />}
    </OfficerTab>
  );
}

const styles = StyleSheet.create({ aside: { paddingTop: SPACING.xxl } });
