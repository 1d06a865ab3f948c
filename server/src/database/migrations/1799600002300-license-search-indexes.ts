import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The expressions must equal those in `licenses/license-register.service.ts`, or the planner ignores the indexes. */
const SEARCHED_TEXTS = { licenses: 'number', dogs: `name || ' ' || microchip`, users: 'name' };

export class LicenseSearchIndexes1799600002300 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    for (const [table, text] of Object.entries(SEARCHED_TEXTS)) {
      await queryRunner.query(
        `CREATE INDEX ${table}_search_index ON ${table} USING gin (normalize_search_text(${text}) gin_trgm_ops)`,
      );
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    for (const table of Object.keys(SEARCHED_TEXTS)) await queryRunner.query(`DROP INDEX ${table}_search_index`);
  }
}
