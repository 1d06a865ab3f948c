import type { EntityManager } from 'typeorm';

/** Replaces the name of a deleted dog that has no result. It needs no translation. */
const ERASED_NAME = '—';

/**
 * Marks `dogIds` as deleted, erases all that results do not show, and withdraws their pending licenses.
 * The caller first withdraws their open entries, so an entry that is still accepted is a result.
 */
export async function eraseDogs(manager: EntityManager, dogIds: string[], now: Date): Promise<void> {
  await manager.sql`
    UPDATE dogs SET breed = NULL, sex = NULL, birth_date = NULL, microchip = NULL, height_cm = NULL, photo_id = NULL,
      deleted_at = coalesce(deleted_at, ${now}),
      name = CASE WHEN EXISTS (
        SELECT FROM entries LEFT JOIN runs ON runs.entry_id = entries.id
        WHERE entries.dog_id = dogs.id AND (entries.status = 'accepted' OR runs.id IS NOT NULL)
      ) THEN name ELSE ${ERASED_NAME} END
    WHERE id = ANY(${dogIds})`;
  await manager.sql`
    WITH deleted_photos AS (DELETE FROM dog_photos WHERE dog_id = ANY(${dogIds})),
      deleted_records AS (DELETE FROM health_records WHERE dog_id = ANY(${dogIds})),
      withdrawn_licenses AS (
        UPDATE licenses SET status = 'withdrawn' WHERE dog_id = ANY(${dogIds}) AND status = 'pending'
      )
    UPDATE participants SET note = '', is_in_heat = false WHERE dog_id = ANY(${dogIds})`;
}
