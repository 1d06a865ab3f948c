import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetClubWorkspaceQuery, useUpdateClubMutation } from '@/api/generated';
import { Screen } from '@/components/screen';
import { AccessRefusal, QueryScreen } from '@/features/common/query-view';
import { useOrganisationRole } from '@/hooks/use-roles';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { ClubForm } from './club-form';

export function ClubProfileScreen({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const role = useOrganisationRole(clubId);
  const query = useGetClubWorkspaceQuery({ id: clubId });
  const [updateClub] = useUpdateClubMutation();
  const title = t('clubs.profile');

  function closeForm(): void {
    showToast({ message: t('common.saved') });
    navigateBack('/club');
  }

  if (role !== 'admin') {
    return (
      <Screen title={title}>
        <AccessRefusal reason="notAllowed" />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} title={title} skeleton="rows">
      {(club) => (
        <ClubForm
          eyebrow={club.name}
          title={title}
          submitLabel={t('common.save')}
          club={club}
          onSave={(values, base) => updateClub({ id: clubId, clubUpdate: { ...values, base } }).unwrap()}
          onSaved={closeForm}
        />
      )}
    </QueryScreen>
  );
}
