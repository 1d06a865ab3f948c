import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { EditDogScreen } from '@/features/dogs/dog-form-screen';

export default function EditDogRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireSession>
      <EditDogScreen dogId={id} />
    </RequireSession>
  );
}
