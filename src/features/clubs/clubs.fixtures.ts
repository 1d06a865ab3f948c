import type { ClubWorkspace, Member, OwnMembership } from '@/api/generated';

export const ADMIN_MEMBERSHIP: OwnMembership = {
  id: 'membership-1',
  orgId: 'club-1',
  orgType: 'club',
  orgName: 'Clube do Douro',
  role: 'admin',
};

export function createClubWorkspace(values: Partial<ClubWorkspace> = {}): ClubWorkspace {
  return {
    id: 'club-1',
    name: 'Clube do Douro',
    country: 'PT',
    region: 'PT-13',
    description: '',
    contact: '',
    federation: { id: 'federation-1', name: 'Federação de Agility', shortName: 'FA' },
    affiliationStatus: 'affiliated',
    affiliationReason: null,
    affiliationRequestedAt: '2027-01-05T10:00:00.000Z',
    memberCount: 2,
    ...values,
  };
}

export function createMember(values: Partial<Member> = {}): Member {
  return {
    id: 'membership-2',
    userId: 'user-2',
    name: 'Rui Matos',
    email: 'rui@salto.example',
    role: 'judge',
    status: 'active',
    createdAt: '2027-01-05T10:00:00.000Z',
    ...values,
  };
}
