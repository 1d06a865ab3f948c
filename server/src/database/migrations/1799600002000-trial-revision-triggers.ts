import type { MigrationInterface, QueryRunner } from 'typeorm';

interface RevisionSource {
  table: string;
  /** The columns that a trial's start list or results depend on. */
  columns: string[];
  /** Whether inserting or deleting a row can change an existing trial. */
  tracksRowSet: boolean;
  /** Selects the ids of the trials that the rows in `changed` affect. */
  trialIdsSql: string;
}

const SOURCES: RevisionSource[] = [
  {
    table: 'runs',
    columns: ['trial_id', 'entry_id', 'faults', 'refusals', 'time_seconds', 'manual_outcome', 'recorded_at'],
    tracksRowSet: true,
    trialIdsSql: 'SELECT trial_id FROM changed',
  },
  {
    table: 'start_positions',
    columns: ['trial_id', 'entry_id', '"order"'],
    tracksRowSet: true,
    trialIdsSql: 'SELECT trial_id FROM changed',
  },
  {
    table: 'entries',
    columns: ['trial_id', 'dog_id', 'handler_id', 'participant_id'],
    tracksRowSet: false,
    trialIdsSql: 'SELECT trial_id FROM changed',
  },
  {
    table: 'participants',
    columns: ['bib', 'handler_name'],
    tracksRowSet: false,
    trialIdsSql: 'SELECT trial_id FROM entries WHERE participant_id IN (SELECT id FROM changed)',
  },
  {
    table: 'dogs',
    columns: ['name', 'breed'],
    tracksRowSet: false,
    trialIdsSql: 'SELECT trial_id FROM entries WHERE dog_id IN (SELECT id FROM changed)',
  },
  {
    table: 'users',
    columns: ['name', 'deleted_at'],
    tracksRowSet: false,
    trialIdsSql: 'SELECT trial_id FROM entries WHERE handler_id IN (SELECT id FROM changed)',
  },
  {
    table: 'events',
    columns: ['federation_id', "status = 'cancelled'", 'sanction_revocation_reason IS NULL'],
    tracksRowSet: false,
    trialIdsSql: 'SELECT id FROM trials WHERE event_id IN (SELECT id FROM changed)',
  },
  {
    table: 'competition_models',
    columns: ['fault_points', 'refusal_points', 'time_fault_per_second', 'max_refusals', 'ranking_rule'],
    tracksRowSet: false,
    trialIdsSql: 'SELECT id FROM trials WHERE model_id IN (SELECT id FROM changed)',
  },
  {
    table: 'ranking_definitions',
    columns: ['season', 'points_by_rank', 'minimum_qualification', 'clean_run_bonus', 'excellent_run_bonus'],
    tracksRowSet: true,
    trialIdsSql: `
      SELECT trials.id FROM changed
      JOIN federations ON federations.id = changed.federation_id
      JOIN events ON events.federation_id = federations.id
        AND events.end_date >= make_date(changed.season, federations.season_start_month, 1)
      JOIN trials ON trials.event_id = events.id`,
  },
  {
    table: 'federations',
    columns: ['season_start_month'],
    tracksRowSet: false,
    trialIdsSql: `
      SELECT trials.id FROM trials JOIN events ON events.id = trials.event_id
      WHERE events.federation_id IN (SELECT id FROM changed)`,
  },
];

function getChangedRowsSql(rowsTable: string, otherRowsTable: string, columns: string[]): string {
  const key = ['id', ...columns].join(', ');
  return `
    SELECT * FROM ${rowsTable} WHERE id IN (
      SELECT id FROM (SELECT ${key} FROM ${rowsTable} EXCEPT SELECT ${key} FROM ${otherRowsTable}) AS difference
    )`;
}

function getTriggers({ columns, tracksRowSet }: RevisionSource): { operation: string; tables: string; rows: string }[] {
  const updateTrigger = {
    operation: 'update',
    tables: 'OLD TABLE AS old_rows NEW TABLE AS new_rows',
    rows: `${getChangedRowsSql('old_rows', 'new_rows', columns)}
      UNION ALL ${getChangedRowsSql('new_rows', 'old_rows', columns)}`,
  };
  if (!tracksRowSet) return [updateTrigger];
  return [
    updateTrigger,
    { operation: 'insert', tables: 'NEW TABLE AS new_rows', rows: 'SELECT * FROM new_rows' },
    { operation: 'delete', tables: 'OLD TABLE AS old_rows', rows: 'SELECT * FROM old_rows' },
  ];
}

/**
 * Replaces `trials.revision` in the transaction of any write that changes a trial's start list or results.
 * The triggers are statement-level, so a bulk write updates each affected trial once.
 */
export class TrialRevisionTriggers1799600002000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE FUNCTION replace_own_revision() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        NEW.revision := gen_random_uuid();
        RETURN NEW;
      END $$;
      CREATE TRIGGER replace_own_revision BEFORE UPDATE ON trials FOR EACH ROW EXECUTE FUNCTION replace_own_revision()
    `);

    for (const source of SOURCES) {
      for (const { operation, tables, rows } of getTriggers(source)) {
        const name = `replace_revisions_on_${source.table}_${operation}`;
        // Locking in id order keeps two statements that affect the same trials from deadlocking.
        await queryRunner.query(`
          CREATE FUNCTION ${name}() RETURNS trigger LANGUAGE plpgsql AS $$
          DECLARE
            trial_ids uuid[] := ARRAY(WITH changed AS (${rows}) ${source.trialIdsSql});
          BEGIN
            IF cardinality(trial_ids) > 0 THEN
              PERFORM FROM trials WHERE id = ANY(trial_ids) ORDER BY id FOR NO KEY UPDATE;
              UPDATE trials SET revision = DEFAULT WHERE id = ANY(trial_ids);
            END IF;
            RETURN NULL;
          END $$;
          CREATE TRIGGER ${name} AFTER ${operation} ON ${source.table}
          REFERENCING ${tables} FOR EACH STATEMENT EXECUTE FUNCTION ${name}()
        `);
      }
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    for (const source of SOURCES) {
      for (const { operation } of getTriggers(source)) {
        await queryRunner.query(`DROP FUNCTION replace_revisions_on_${source.table}_${operation}() CASCADE`);
      }
    }
    await queryRunner.query('DROP FUNCTION replace_own_revision() CASCADE');
  }
}
