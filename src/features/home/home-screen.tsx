import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { RoleSwitcherChip } from '@/features/navigation/role-switcher';
import { useProfile } from '@/hooks/use-profile';

export function HomeScreen(): ReactNode {
  return <Screen title={useProfile()?.name ?? ''} actions={<RoleSwitcherChip />} />;
}
