import type { MigrationInterface, QueryRunner } from 'typeorm';
import { TrialRevisionTriggers1799600002000 } from './1799600002000-trial-revision-triggers.js';

/**
 * A federation's rules apply to tens of thousands of trials, so a change replaces one `federations.rules_revision`
 * in place of each trial's revision.
 */
export class RulesRevision1799700010000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION replace_revisions_on_ranking_definitions_insert, replace_revisions_on_ranking_definitions_update,
        replace_revisions_on_ranking_definitions_delete, replace_revisions_on_competition_models_update,
        replace_revisions_on_federations_update CASCADE;
      ALTER TABLE federations ADD rules_revision uuid NOT NULL DEFAULT gen_random_uuid()
    `);

    await queryRunner.query(`
      CREATE FUNCTION replace_rules_revision() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE federations SET rules_revision = DEFAULT WHERE id IN (OLD.federation_id, NEW.federation_id);
        RETURN NULL;
      END $$;

      CREATE TRIGGER replace_rules_revision AFTER INSERT OR UPDATE OR DELETE ON ranking_definitions
      FOR EACH ROW EXECUTE FUNCTION replace_rules_revision();

      CREATE TRIGGER replace_rules_revision AFTER UPDATE ON competition_models
      FOR EACH ROW WHEN (
        (OLD.fault_points, OLD.refusal_points, OLD.time_fault_per_second, OLD.max_refusals, OLD.ranking_rule)
        <> (NEW.fault_points, NEW.refusal_points, NEW.time_fault_per_second, NEW.max_refusals, NEW.ranking_rule)
      ) EXECUTE FUNCTION replace_rules_revision();

      CREATE FUNCTION replace_own_rules_revision() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        NEW.rules_revision := gen_random_uuid();
        RETURN NEW;
      END $$;

      CREATE TRIGGER replace_own_rules_revision BEFORE UPDATE ON federations
      FOR EACH ROW WHEN (OLD.season_start_month <> NEW.season_start_month)
      EXECUTE FUNCTION replace_own_rules_revision()
    `);

    // A published start list freezes its model's values. This lock serializes a publication with an update of them.
    await queryRunner.query(`
      CREATE FUNCTION lock_published_model() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        PERFORM FROM competition_models WHERE id = NEW.model_id FOR SHARE;
        RETURN NULL;
      END $$;

      CREATE TRIGGER lock_published_model AFTER UPDATE OF start_list_published, model_id ON trials
      FOR EACH ROW WHEN (NEW.start_list_published) EXECUTE FUNCTION lock_published_model()
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP FUNCTION lock_published_model, replace_own_rules_revision, replace_rules_revision CASCADE;
      ALTER TABLE federations DROP rules_revision;
      DO $$
      DECLARE
        function_name regproc;
      BEGIN
        FOR function_name IN SELECT oid FROM pg_proc WHERE proname ~ '^replace_(revisions_on_|own_revision$)' LOOP
          EXECUTE format('DROP FUNCTION %s CASCADE', function_name);
        END LOOP;
      END $$
    `);
    await new TrialRevisionTriggers1799600002000().up(queryRunner);
  }
}
