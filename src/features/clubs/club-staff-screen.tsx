import type { ReactNode } from 'react';
import { useListClubMembersQuery } from '@/api/generated';
import { MembersScreen } from '@/features/memberships/members-screen';

export function ClubStaffScreen({ clubId }: { clubId: string }): ReactNode {
  const query = useListClubMembersQuery({ id: clubId });
  return <MembersScreen orgId={clubId} orgType="club" query={query} />;
}
