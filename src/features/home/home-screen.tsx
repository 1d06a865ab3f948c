import type { ReactNode } from 'react';
import { useActiveRole } from '@/hooks/use-roles';
import { ClubHome } from './club-home';
import { HandlerHome } from './handler-home';
import { JudgeHome } from './judge-home';
import { OfficerHome } from './officer-home';

export function HomeScreen(): ReactNode {
  const role = useActiveRole();
  switch (role.kind) {
    case 'club':
      return <ClubHome key={role.key} membership={role.membership} />;
    case 'judge':
      return <JudgeHome />;
    case 'officer':
      return <OfficerHome key={role.key} membership={role.membership} />;
    default:
      return <HandlerHome />;
  }
}
