/**
 * Over a row of `licenses` with the alias `license`: a federation lists and counts no license of a deleted dog.
 * It reads the few deleted dogs from `dogs_deleted_index`, where a join would read every dog.
 */
export const IS_LICENSE_REGISTERED_SQL = `NOT EXISTS (
  SELECT FROM dogs deleted_dog WHERE deleted_dog.id = license.dog_id AND deleted_dog.deleted_at IS NOT NULL
)`;
