import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Member,
  type OwnMembership,
  useChangeMemberRoleMutation,
  useRemoveMembershipMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { OptionCardField } from '@/components/option-card-field';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { replaceWithTab } from '@/lib/open-tab';
import { showToast } from '@/lib/toast';
import { CLUB_ROLES, type ClubRole, getRoleOption } from './role-options';

interface MemberSheetProps {
  member: Member;
  ownMembership: OwnMembership;
  /** The member is the club's only admin or the federation's only officer. */
  isLastManager: boolean;
  onClose: () => void;
}

function getRemovalKind(member: Member, ownMembership: OwnMembership): 'leave' | 'cancelInvitation' | 'remove' {
  if (member.id === ownMembership.id) return 'leave';
  return member.status === 'invited' ? 'cancelInvitation' : 'remove';
}

/** Changes a member's role, and removes them, cancels their invitation or, for the user's own row, leaves. */
export function MemberSheet({ member, ownMembership, isLastManager, onClose }: MemberSheetProps): ReactNode {
  const { t } = useTranslation();
  const [changeMemberRole] = useChangeMemberRoleMutation();
  const [removeMembership] = useRemoveMembershipMutation();
  const [selectedRole, setSelectedRole] = useState<ClubRole | null>(member.role === 'officer' ? null : member.role);
  const removalKind = getRemovalKind(member, ownMembership);
  const names = { name: member.name ?? member.email ?? '', orgName: ownMembership.orgName };
  const canChangeRole = ownMembership.role === 'admin' && !isLastManager && selectedRole !== null;

  const roleChange = useAction(async (role: ClubRole) => {
    await changeMemberRole({ id: member.id, roleChange: { role } }).unwrap();
    onClose();
    showToast({ message: t('common.saved') });
  });
  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`clubs.members.${removalKind}.title`, names),
      message: t(`clubs.members.${removalKind}.message`, names),
      confirmLabel: t(`clubs.members.${removalKind}.action`),
      cancelLabel: t('common.goBack'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMembership({ id: member.id }).unwrap();
    onClose();
    showToast({ message: t(`clubs.members.${removalKind}.done`, names) });
    if (removalKind === 'leave') replaceWithTab('/');
  });

  const footer = (
    <>
      {canChangeRole && (
        <Button
          label={t('clubs.members.saveRole')}
          requiresConnection
          isDisabled={selectedRole === member.role}
          isLoading={roleChange.isRunning}
          onPress={() => roleChange.run(selectedRole)}
        />
      )}
      <Button
        label={t(`clubs.members.${removalKind}.action`)}
        variant="danger"
        requiresConnection
        isDisabled={isLastManager}
        onPress={removal.run}
      />
    </>
  );
  return (
    <Sheet
      title={names.name}
      subtitle={member.status === 'invited' ? t('clubs.members.awaitingReply') : (member.email ?? undefined)}
      onClose={onClose}
      footer={footer}
    >
      {isLastManager && (
        <Callout icon="lock-closed" message={t(`clubs.members.lastManager.${ownMembership.orgType}`)} />
      )}
      {canChangeRole && (
        <OptionCardField
          label={t('clubs.members.role')}
          options={CLUB_ROLES.map((role) => getRoleOption(t, role))}
          value={selectedRole}
          onChange={setSelectedRole}
        />
      )}
    </Sheet>
  );
}
