import type { ReactNode } from 'react';
import { type FederationSetup, useGetFederationSetupQuery } from '@/api/generated';
import { QueryScreen } from '@/features/common/query-view';

interface SetupScreenProps {
  federationId: string;
  title: string;
  children: (federation: FederationSetup) => ReactNode;
}

/** Renders `children` once the federation's setup has loaded. The server refuses it to anyone but an officer. */
export function SetupScreen({ federationId, title, children }: SetupScreenProps): ReactNode {
  const query = useGetFederationSetupQuery({ id: federationId });
  return (
    <QueryScreen query={query} title={title} width="wide">
      {children}
    </QueryScreen>
  );
}
