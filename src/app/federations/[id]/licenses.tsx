import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { RegisterScreen } from '@/features/licenses/register-screen';

export default function LicenseRegisterRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <RegisterScreen federationId={id} />
    </RequireSession>
  );
}
