import type { Dog } from './dog.entity.js';

/** Returns the photo's path relative to the API's base URL. The id is random and changes with each upload. */
export function getPhotoUrl({ photoId }: Pick<Dog, 'photoId'>): string | null {
  return photoId && `/photos/${photoId}`;
}
