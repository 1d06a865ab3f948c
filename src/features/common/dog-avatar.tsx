import type { ReactNode } from 'react';
import { Avatar } from '@/components/avatar';
import { useDependencies } from '@/lib/dependencies';

interface DogAvatarProps {
  name: string;
  /** The API's `photoUrl`, relative to the API's base URL. */
  photoUrl?: string | null;
  size?: number;
}

export function DogAvatar({ name, photoUrl, size }: DogAvatarProps): ReactNode {
  const { apiUrl } = useDependencies();
  return <Avatar name={name} imageUri={photoUrl && `${apiUrl}${photoUrl}`} size={size} />;
}
