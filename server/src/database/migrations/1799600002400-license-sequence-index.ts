import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The expressions must equal those in `licenses/license-numbers.ts`, or the planner ignores the index. */
export class LicenseSequenceIndex1799600002400 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE INDEX licenses_sequence_index ON licenses (federation_id, (substring(number FROM '[0-9]+$')::numeric))
      WHERE number ~ '[0-9]$'
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX licenses_sequence_index');
  }
}
