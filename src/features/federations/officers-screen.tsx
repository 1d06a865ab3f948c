import type { ReactNode } from 'react';
import { useListFederationOfficersQuery } from '@/api/generated';
import { MembersScreen } from '@/features/memberships/members-screen';

export function OfficersScreen({ federationId }: { federationId: string }): ReactNode {
  const query = useListFederationOfficersQuery({ id: federationId });
  return <MembersScreen orgId={federationId} orgType="federation" query={query} />;
}
