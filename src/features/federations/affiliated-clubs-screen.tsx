import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ClubAffiliation,
  type FederationSetup,
  useListAffiliationsQuery,
  useRevokeAffiliationMutation,
} from '@/api/generated';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { MetadataStrip } from '@/components/card';
import { CardSegment } from '@/components/card-segment';
import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { ListScreen } from '@/components/list-screen';
import { SearchField } from '@/components/search-field';
import { SectionHeader } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { QueryView } from '@/features/common/query-view';
import { ReasonSheet } from '@/features/common/reason-sheet';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { matchesSearch } from '@/lib/matches-search';
import { showToast } from '@/lib/toast';
import { AffiliationRequests } from './affiliation-requests';
import { SetupScreen } from './setup-screen';

function ClubSheet({
  federationId,
  club,
  onClose,
}: {
  federationId: string;
  club: ClubAffiliation;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [revokeAffiliation] = useRevokeAffiliationMutation();
  const [isRevoking, setIsRevoking] = useState(false);

  function openPublicPage(): void {
    onClose();
    router.push(`/clubs/${club.id}`);
  }

  async function endAffiliation(reason: string): Promise<void> {
    await revokeAffiliation({ id: federationId, clubId: club.id, officerReason: { reason } }).unwrap();
    onClose();
    showToast({ message: t('federations.clubs.revoked', { name: club.name }) });
  }

  const footer = (
    <>
      <Button label={t('clubs.publicPage')} icon="globe-outline" variant="secondary" onPress={openPublicPage} />
      <Button
        label={t('federations.clubs.revoke')}
        variant="danger"
        requiresConnection
        onPress={() => setIsRevoking(true)}
      />
    </>
  );
  return (
    <Sheet
      title={club.name}
      subtitle={`${format.region(club.region)}, ${format.country(club.country)}`}
      onClose={onClose}
      footer={footer}
    >
      {!!club.description && <Text>{club.description}</Text>}
      {!!club.contact && <MetadataStrip icon="chatbubble-outline" label={club.contact} />}
      {isRevoking && (
        <ReasonSheet
          title={t('federations.clubs.revoke')}
          message={t('federations.clubs.revokeMessage', { name: club.name })}
          confirmLabel={t('federations.clubs.revoke')}
          onConfirm={endAffiliation}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Sheet>
  );
}

function AffiliatedClubs({ federation }: { federation: FederationSetup }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const query = useListAffiliationsQuery({ id: federation.id, status: 'affiliated' });
  const hasRequests = !!useListAffiliationsQuery({ id: federation.id, status: 'pending' }).data?.items.length;
  const [search, setSearch] = useState('');
  const [openClub, setOpenClub] = useState<ClubAffiliation | null>(null);
  const allClubs = query.data?.items ?? [];
  const clubs = allClubs.filter((club) => matchesSearch(`${club.name} ${format.region(club.region)}`, search));

  const requests = <AffiliationRequests federationId={federation.id} />;
  const emptyState =
    search === '' ? (
      <EmptyState icon="flag" title={t('federations.clubs.emptyTitle')} message={t('federations.clubs.emptyMessage')} />
    ) : (
      <EmptyState
        icon="search"
        title={t('federations.clubs.noMatchTitle')}
        message={t('common.noMatches')}
        action={{ label: t('common.clear'), variant: 'secondary', onPress: () => setSearch('') }}
      />
    );
  return (
    <>
      <ListScreen
        width="wide"
        eyebrow={federation.name}
        title={t('federations.clubs.title')}
        onRefresh={query.refetch}
        listHeader={
          <>
            {!isWide && requests}
            {allClubs.length > 0 && (
              <>
                <SectionHeader
                  title={t('federations.clubs.affiliated')}
                  detail={t('federations.clubs.count', { count: clubs.length })}
                />
                <SearchField label={t('federations.clubs.search')} value={search} onChange={setSearch} />
              </>
            )}
          </>
        }
        aside={isWide && hasRequests && requests}
        items={clubs}
        itemGap="none"
        getItemKey={(club) => club.id}
        renderItem={(club, index) => (
          <CardSegment isFirst={index === 0} isLast={index === clubs.length - 1}>
            <ListRow
              leading={<Avatar name={club.name} size={40} />}
              title={club.name}
              subtitle={format.region(club.region)}
              value={isWide ? club.contact : undefined}
              onPress={() => setOpenClub(club)}
            />
          </CardSegment>
        )}
        placeholder={
          <QueryView query={query} skeleton="rows">
            {() => emptyState}
          </QueryView>
        }
      />
      {openClub && <ClubSheet federationId={federation.id} club={openClub} onClose={() => setOpenClub(null)} />}
    </>
  );
}

export function AffiliatedClubsScreen({ federationId }: { federationId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <SetupScreen federationId={federationId} title={t('federations.clubs.title')}>
      {(federation) => <AffiliatedClubs federation={federation} />}
    </SetupScreen>
  );
}
