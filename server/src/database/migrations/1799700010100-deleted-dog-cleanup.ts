import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Applies to the dogs that are already deleted what a deletion does: only results keep a dog's entry and name. */
export class DeletedDogCleanup1799700010100 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    const trials: { id: string }[] = await queryRunner.query(`
      WITH withdrawn AS (
        UPDATE entries SET status = 'withdrawn' FROM trials, dogs
        WHERE trials.id = entries.trial_id AND dogs.id = entries.dog_id AND dogs.deleted_at IS NOT NULL
          AND entries.status = 'accepted' AND NOT trials.results_published
          AND NOT EXISTS (SELECT FROM runs WHERE runs.entry_id = entries.id)
        RETURNING entries.id, entries.trial_id
      ), removed AS (
        DELETE FROM start_positions WHERE entry_id IN (SELECT id FROM withdrawn)
      )
      SELECT DISTINCT trial_id AS id FROM withdrawn
    `);
    const trialIds = trials.map((trial) => trial.id);

    await queryRunner.query(
      `UPDATE start_positions SET "order" = renumbered."order"
       FROM (
         SELECT id, row_number() OVER (PARTITION BY trial_id ORDER BY "order") AS "order"
         FROM start_positions WHERE trial_id = ANY($1)
       ) AS renumbered
       WHERE start_positions.id = renumbered.id`,
      [trialIds],
    );
    // All pending migrations share a transaction, and a deferred check would block a later ALTER TABLE.
    await queryRunner.query('SET CONSTRAINTS ALL IMMEDIATE');
    await queryRunner.query(
      'UPDATE trials SET start_list_version = start_list_version + 1 WHERE id = ANY($1) AND start_list_version > 0',
      [trialIds],
    );
    await queryRunner.query(
      `UPDATE events SET status = 'finished'
       WHERE id IN (SELECT event_id FROM trials WHERE id = ANY($1)) AND status <> 'cancelled' AND (
         SELECT bool_or(results_published) AND bool_and(
           results_published OR trials.cancellation_reason IS NOT NULL
           OR NOT EXISTS (SELECT FROM entries WHERE trial_id = trials.id AND status IN ('submitted', 'accepted'))
         )
         FROM trials WHERE event_id = events.id
       )`,
      [trialIds],
    );
    await queryRunner.query(`
      UPDATE dogs SET name = '—'
      WHERE deleted_at IS NOT NULL AND NOT EXISTS (
        SELECT FROM entries LEFT JOIN runs ON runs.entry_id = entries.id
        WHERE entries.dog_id = dogs.id AND (entries.status = 'accepted' OR runs.id IS NOT NULL)
      )
    `);
  }

  /** Erased names cannot be restored, and the schema is unchanged. */
  async down(): Promise<void> {}
}
