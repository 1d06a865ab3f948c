import { Fragment, type ReactNode } from 'react';
import type { OwnMembership } from '@/api/generated';
import { Screen } from '@/components/screen';
import { AccessRefusal } from '@/features/common/query-view';
import { useRoleMembership } from '@/hooks/use-roles';

interface OfficerTabProps {
  title: string;
  children: (membership: OwnMembership) => ReactNode;
}

/** Renders a tab for the user's federation, with fresh state per federation, or the refusal when they have none. */
export function OfficerTab({ title, children }: OfficerTabProps): ReactNode {
  const membership = useRoleMembership('officer');
  if (membership) return <Fragment key={membership.orgId}>{children(membership)}</Fragment>;
  return (
    <Screen title={title}>
      <AccessRefusal reason="notAllowed" />
    </Screen>
  );
}
