import { normalizeEmail } from '@domain/user-text';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type ClubInvitationInput,
  type OwnMembership,
  useInviteClubMemberMutation,
  useInviteOfficerMutation,
} from '@/api/generated';
import { Button } from '@/components/button';
import { EmailField } from '@/components/email-field';
import { FormField } from '@/components/form-field';
import { OptionCardField } from '@/components/option-card-field';
import { Sheet } from '@/components/sheet';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { showToast } from '@/lib/toast';
import { CLUB_ROLES, getRoleOption } from './role-options';

interface InviteSheetProps {
  ownMembership: OwnMembership;
  onClose: () => void;
}

export function InviteSheet({ ownMembership: { orgId, orgType }, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const [inviteClubMember] = useInviteClubMemberMutation();
  const [inviteOfficer] = useInviteOfficerMutation();
  const form = useForm<ClubInvitationInput>({ defaultValues: { email: '', role: 'staff' } });
  const { dirtyFields } = useFormState({ control: form.control });

  const { submit, isSubmitting } = useFormSubmit(form, async ({ email, role }) => {
    if (orgType === 'club') await inviteClubMember({ id: orgId, clubInvitationInput: { email, role } }).unwrap();
    else await inviteOfficer({ id: orgId, officerInvitationInput: { email } }).unwrap();
    onClose();
    showToast({ message: t('clubs.members.invitationSent', { email: normalizeEmail(email) }) });
  });

  return (
    <Sheet
      title={t(`clubs.members.invite.${orgType}`)}
      subtitle={t('clubs.members.inviteExplanation')}
      hasChanges={dirtyFields.email}
      onClose={onClose}
      footer={
        <Button
          label={t('clubs.members.sendInvitation')}
          icon="paper-plane"
          requiresConnection
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="email"
        rules={rules.required}
        render={(field) => (
          <EmailField
            {...field}
            autoComplete="off"
            enterKeyHint="done"
            onSubmitEditing={orgType === 'club' ? undefined : submit}
          />
        )}
      />
      {orgType === 'club' && (
        <FormField
          control={form.control}
          name="role"
          render={(field) => (
            <OptionCardField
              {...field}
              label={t('clubs.members.role')}
              options={CLUB_ROLES.map((role) => getRoleOption(t, role))}
            />
          )}
        />
      )}
    </Sheet>
  );
}
