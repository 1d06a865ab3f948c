export function StartListsScreen({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const frame = useWorkspaceFrame(eventId, 'start-lists');
  const query = useGetManagedEventQuery({ id: eventId });
  const event = getQueryData(query);
  const trials = event ? getRunnableTrials(event) : [];
  const printableTrials = trials.filter((trial) => trial.startListVersion > 0);
  const summary = event && trials.length > 0 && <StartListsSummary event={event} refetch={query.refetch} />;

  return (
    <ListScreen
      {...frame}
      actions={event && printableTrials.length > 0 && <PrintStartListsButton event={event} trials={printableTrials} />}
      onRefresh={query.refetch}
      listHeader={!isWide && summary}
      aside={isWide && summary}
      items={toRingRows(trials)}
      getItemKey={(row) => row.trial.id}
      itemGap="none"
      renderItem={(row) => (
        <RingSegment row={row}>
          <ListRow
            title={formatTrialName(t, row.trial)}
            subtitle={[row.trial.startTime, t('sport.dogCount', { count: row.trial.acceptedCount })].filter(Boolean).join(' · ')}
            trailing={<StartListBadge trial={row.trial} />}
            onPress={() => router.push(`/trials/${row.trial.id}/start-list`)}
          />
        </RingSegment>
      )}
      placeholder={
        <QueryView query={query} skeleton="rows">
          {() => <EmptyState icon="list" title={t('startLists.emptyTitle')} message={t('startLists.emptyMessage')} action={{ label: t('startLists.openEntries'), variant: 'secondary', onPress: () => openWorkspaceTab(eventId, 'entries') }} />}
        </QueryView>
      }
    />
  );
}
