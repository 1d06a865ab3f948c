import type { ReactNode } from 'react';
import { SplitLayout } from '@/components/layout';
import { InvitationCards } from '@/features/memberships/invitation-cards';
import { PasskeyOffer } from '@/features/passkeys/passkey-offer';

interface HomeColumnsProps {
  /** Shown even above the invitations. */
  urgent?: ReactNode;
  aside: ReactNode;
  children: ReactNode;
}

/** Lays out a role's cards together with the invitations and the passkey offer, which concern every role. */
export function HomeColumns({ urgent, aside, children }: HomeColumnsProps): ReactNode {
  return (
    <SplitLayout
      aside={
        <>
          <PasskeyOffer />
          {aside}
        </>
      }
    >
      {urgent}
      <InvitationCards />
      {children}
    </SplitLayout>
  );
}
