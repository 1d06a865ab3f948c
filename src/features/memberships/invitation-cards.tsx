import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type OwnInvitation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useListOwnInvitationsQuery,
} from '@/api/generated';
import { Avatar } from '@/components/avatar';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { RequestButtons } from '@/features/common/request-buttons';
import { useAction } from '@/features/common/use-action';
import { requestConfirmation } from '@/lib/confirmation';
import { showToast } from '@/lib/toast';
import { getRoleOption } from './role-options';
import { useOpenWorkspace } from './use-open-workspace';

function InvitationCard({ invitation: { id, orgId, orgName, role } }: { invitation: OwnInvitation }): ReactNode {
  const { t } = useTranslation();
  const openWorkspace = useOpenWorkspace();
  const [acceptInvitation] = useAcceptInvitationMutation();
  const [declineInvitation] = useDeclineInvitationMutation();
  const roleOption = getRoleOption(t, role);

  const acceptance = useAction(async () => {
    await acceptInvitation({ id }).unwrap();
    showToast({ message: t('clubs.invitation.accepted', { orgName }) });
    await openWorkspace(orgId, role);
  });
  const refusal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('clubs.invitation.declineTitle'),
      message: t('clubs.invitation.declineMessage', { orgName }),
      confirmLabel: t('clubs.invitation.decline'),
      isDestructive: true,
    });
    if (isConfirmed) await declineInvitation({ id }).unwrap();
  });

  return (
    <Card>
      <Row gap="md">
        <Avatar name={orgName} />
        <Column fill gap="none">
          <Text variant="eyebrow">{t('clubs.invitation.eyebrow')}</Text>
          <Text variant="headline">{orgName}</Text>
        </Column>
      </Row>
      <ListRow icon={roleOption.icon} title={roleOption.label} subtitle={roleOption.description} />
      <RequestButtons
        decline={{
          label: t('clubs.invitation.decline'),
          'aria-label': t('clubs.invitation.declineFrom', { orgName }),
          onPress: refusal.run,
        }}
        accept={{
          label: t('clubs.invitation.accept'),
          'aria-label': t('clubs.invitation.acceptFrom', { orgName }),
          isLoading: acceptance.isRunning,
          onPress: acceptance.run,
        }}
      />
    </Card>
  );
}

/** One card per open invitation of the signed-in user. */
export function InvitationCards(): ReactNode {
  const { data } = useListOwnInvitationsQuery();
  return data?.items.map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />);
}
