import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The expressions must equal those in `catalogue/event-filters.ts`, or the planner ignores the indexes. */
export class CatalogueIndexes1799600002100 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX events_search_index ON events
      USING gin (normalize_search_text(' ' || title || ' ' || venue) gin_trgm_ops)
    `);
    await queryRunner.query(`
      CREATE INDEX clubs_search_index ON clubs USING gin (normalize_search_text(' ' || name) gin_trgm_ops)
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX clubs_search_index');
    await queryRunner.query('DROP INDEX events_search_index');
  }
}
