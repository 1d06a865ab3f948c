import type { MigrationInterface, QueryRunner } from 'typeorm';

export class DeletedDogsIndex1799700090000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE INDEX dogs_deleted_index ON dogs (id) WHERE deleted_at IS NOT NULL');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX dogs_deleted_index');
  }
}
