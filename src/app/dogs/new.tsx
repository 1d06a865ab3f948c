import type { ReactNode } from 'react';
import { RequireSession } from '@/features/auth/require-session';
import { DogFormScreen } from '@/features/dogs/dog-form-screen';

export default function NewDogRoute(): ReactNode {
  return (
    <RequireSession>
      <DogFormScreen />
    </RequireSession>
  );
}
