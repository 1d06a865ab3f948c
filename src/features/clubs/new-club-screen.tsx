import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ClubProfile, useCreateClubMutation } from '@/api/generated';
import { Callout } from '@/components/callout';
import { useOpenWorkspace } from '@/features/memberships/use-open-workspace';
import { useProfile } from '@/hooks/use-profile';
import { showToast } from '@/lib/toast';
import { ClubForm } from './club-form';

export function NewClubScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const openWorkspace = useOpenWorkspace();
  const [createClub] = useCreateClubMutation();

  async function openClub({ id, name }: ClubProfile): Promise<void> {
    await openWorkspace(id, 'admin');
    showToast({ message: t('clubs.new.created', { name }) });
  }

  return (
    <ClubForm
      eyebrow={t('clubs.new.eyebrow')}
      title={t('clubs.new.title')}
      submitLabel={t('clubs.new.submit')}
      club={{ name: '', country: profile?.country ?? '', region: '', contact: '', description: '' }}
      onSave={(clubInput) => createClub({ clubInput }).unwrap()}
      onSaved={openClub}
    >
      <Callout tone="primary" icon="key" message={t('clubs.new.explanation')} />
    </ClubForm>
  );
}
