import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Schema1799600001000 implements MigrationInterface {
  name = 'Schema1799600001000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "sign_in_codes" (
                "email" text NOT NULL,
                "code_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "failed_attempt_count" integer NOT NULL,
                CONSTRAINT "PK_e937476297b5db9c53daed7d6ab" PRIMARY KEY ("email")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "passkey_challenges" (
                "challenge" text NOT NULL,
                "user_id" uuid,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_f16897735bf450c1a673d0a96b8" PRIMARY KEY ("challenge")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_86f256b798ad789a88ec37744b" ON "passkey_challenges" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limits" (
                "key" character varying(255) NOT NULL,
                "points" integer NOT NULL DEFAULT '0',
                "expire" bigint,
                CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "auth_id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text,
                "email" text,
                "language" text NOT NULL,
                "theme" text NOT NULL DEFAULT 'system',
                "country" text,
                "muted_notice_categories" text array NOT NULL DEFAULT '{}',
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_32ddc1ae708e8261a870a6eb3e6" UNIQUE ("auth_id"),
                CONSTRAINT "UQ_97672ac88f789774dd47f7c8be3" UNIQUE ("email"),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "token_hash" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "last_used_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "reauthenticated_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_abaa9e068cdd390bc5210f79884" UNIQUE ("token_hash"),
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "federations" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                "short_name" text NOT NULL,
                "country" text NOT NULL,
                "time_zone" text NOT NULL,
                "license_regime" text NOT NULL,
                "season_start_month" smallint NOT NULL DEFAULT '1',
                "description" text NOT NULL DEFAULT '',
                "contact" text NOT NULL DEFAULT '',
                CONSTRAINT "CHK_bc8bc6f2a863e481228aff2f62" CHECK (
                    season_start_month BETWEEN 1 AND 12
                ),
                CONSTRAINT "PK_1194941540acb3e297dd468b2bd" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "clubs" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                "country" text NOT NULL,
                "region" text NOT NULL,
                "description" text NOT NULL DEFAULT '',
                "contact" text NOT NULL DEFAULT '',
                "federation_id" uuid,
                "affiliation_status" text NOT NULL DEFAULT 'none',
                "affiliation_reason" text,
                "affiliation_requested_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "CHK_488f2cd4117135605481e42d11" CHECK (
                    affiliation_status = 'none'
                    OR federation_id IS NOT NULL
                ),
                CONSTRAINT "PK_bb09bd0c8d5238aeaa8f86ee0d4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1e0d3c0d59ad5a1a30b92b065f" ON "clubs" ("federation_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "events" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "club_id" uuid NOT NULL,
                "federation_id" uuid NOT NULL,
                "title" text NOT NULL,
                "start_date" date NOT NULL,
                "end_date" date NOT NULL,
                "venue" text NOT NULL,
                "country" text NOT NULL,
                "region" text NOT NULL,
                "time_zone" text NOT NULL,
                "description" text NOT NULL DEFAULT '',
                "contact" text NOT NULL DEFAULT '',
                "entry_close" TIMESTAMP WITH TIME ZONE NOT NULL,
                "status" text NOT NULL DEFAULT 'draft',
                "cancellation_reason" text,
                "sanction_revocation_reason" text,
                "version" integer NOT NULL DEFAULT '1',
                CONSTRAINT "CHK_f02b3fe3e65405eb93747ba950" CHECK (end_date >= start_date),
                CONSTRAINT "PK_40731c7151fe4be3116e45ddf73" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_97b84506187f081e52a4f3bd6a" ON "events" ("federation_id", "start_date")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3f5d8af5f08301aaef5e216043" ON "events" ("club_id", "start_date")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e13c67b079be558c1484ed3d48" ON "events" ("end_date")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_414641c43e45ef51c4ae8df244" ON "events" ("region", "start_date")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_803d9295d4143a83f8040fd9b6" ON "events" ("start_date", "id", "end_date")
        `);
    await queryRunner.query(`
            CREATE TABLE "event_follows" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "event_id" uuid NOT NULL,
                CONSTRAINT "UQ_acdb099e5d1f8e7a218db179260" UNIQUE ("user_id", "event_id"),
                CONSTRAINT "PK_bc06bc880eb4c522312aa426d78" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e34a1f30757694004f429bf5d5" ON "event_follows" ("event_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "dogs" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "owner_id" uuid NOT NULL,
                "name" text NOT NULL,
                "breed" text,
                "sex" text,
                "birth_date" date,
                "microchip" text,
                "height_cm" numeric(4, 1),
                "size_category" text NOT NULL,
                "photo_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "dogs_microchip_key" UNIQUE ("microchip"),
                CONSTRAINT "CHK_01bc00c2f7ca5946ca8750c9a1" CHECK (
                    deleted_at IS NOT NULL
                    OR num_nulls(breed, sex, birth_date, microchip, height_cm) = 0
                ),
                CONSTRAINT "CHK_0957d2435517477b839031eecf" CHECK (microchip ~ '^[0-9]{15}$'),
                CONSTRAINT "PK_c0911b1d44db6cdd303c6d6afc9" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_466d39d780bc03d47ba6c8916a" ON "dogs" ("owner_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "health_records" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "dog_id" uuid NOT NULL,
                "type" text NOT NULL,
                "date" date NOT NULL,
                "valid_until" date,
                "notes" text NOT NULL DEFAULT '',
                CONSTRAINT "CHK_860eaf12ed01213eb923b2de59" CHECK (valid_until >= date),
                CONSTRAINT "PK_adbd60dda85d616da89ba3f8270" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0699fddf553e36036df9526190" ON "health_records" ("dog_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "dog_photos" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "dog_id" uuid NOT NULL,
                "jpeg_data" bytea NOT NULL,
                CONSTRAINT "PK_fade8b8528730d93a516fca6914" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_94af647736eff70b2e651ca047" ON "dog_photos" ("dog_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "participants" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "event_id" uuid NOT NULL,
                "dog_id" uuid NOT NULL,
                "bib" integer,
                "handler_name" text,
                "note" text NOT NULL DEFAULT '',
                "is_in_heat" boolean NOT NULL DEFAULT false,
                CONSTRAINT "UQ_a25edfbc559408abf869139071a" UNIQUE ("event_id", "bib"),
                CONSTRAINT "UQ_88b73c8aef005134247714ca9a3" UNIQUE ("event_id", "dog_id"),
                CONSTRAINT "PK_1cda06c31eec1c95b3365a0283f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_24641b4a5db4926184f50b137d" ON "participants" ("dog_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "competition_models" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "federation_id" uuid NOT NULL,
                "name" text NOT NULL,
                "fault_points" numeric(6, 2) NOT NULL DEFAULT '5',
                "refusal_points" numeric(6, 2) NOT NULL DEFAULT '5',
                "time_fault_per_second" numeric(6, 2) NOT NULL DEFAULT '1',
                "max_refusals" smallint NOT NULL DEFAULT '3',
                "ranking_rule" text NOT NULL DEFAULT 'faults_then_time',
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_51970055a7a1d167435de76f13d" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ccfd68bf4da0fec1b4b530fac8" ON "competition_models" ("federation_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "trials" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "event_id" uuid NOT NULL,
                "model_id" uuid NOT NULL,
                "date" date NOT NULL,
                "discipline" text NOT NULL,
                "level" smallint NOT NULL,
                "size_category" text NOT NULL,
                "ring" smallint NOT NULL DEFAULT '1',
                "sequence_index" integer NOT NULL DEFAULT '0',
                "start_time" text,
                "entry_limit" integer,
                "judge_user_id" uuid,
                "judge_name" text,
                "course_length_m" numeric(6, 2),
                "sct_seconds" numeric(6, 2),
                "mct_seconds" numeric(6, 2),
                "course_figures_set_at" TIMESTAMP WITH TIME ZONE,
                "start_list_published" boolean NOT NULL DEFAULT false,
                "start_list_version" integer NOT NULL DEFAULT '0',
                "open_entry_id" uuid,
                "open_entry_set_at" TIMESTAMP WITH TIME ZONE,
                "results_published" boolean NOT NULL DEFAULT false,
                "results_published_at" TIMESTAMP WITH TIME ZONE,
                "results_amended_at" TIMESTAMP WITH TIME ZONE,
                "cancellation_reason" text,
                "revision" uuid NOT NULL DEFAULT gen_random_uuid(),
                CONSTRAINT "CHK_a71fad78b77af4c96405c2dad3" CHECK (mct_seconds >= sct_seconds),
                CONSTRAINT "CHK_19ad35a5a9b23f8faa277e021b" CHECK (
                    level BETWEEN 1 AND 3
                ),
                CONSTRAINT "PK_afe5dc86ce7253d239c3dfea2d3" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d567e2cb791eb4ae9e6dcca3c4" ON "trials" (
                "level",
                "size_category",
                "date",
                "event_id",
                "revision"
            )
            WHERE results_published
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_ec0bb74e473f0dc29b3329faca" ON "trials" ("model_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b1c3edf3252b9f133c6b98d1c3" ON "trials" ("event_id", "level", "size_category")
        `);
    await queryRunner.query(`
            CREATE TABLE "licenses" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "dog_id" uuid NOT NULL,
                "handler_id" uuid NOT NULL,
                "federation_id" uuid NOT NULL,
                "season" smallint NOT NULL,
                "number" text,
                "level" smallint,
                "status" text NOT NULL,
                "regime" text NOT NULL,
                "reason" text,
                "decided_by" uuid,
                "decided_at" TIMESTAMP WITH TIME ZONE,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "licenses_number_key" UNIQUE ("federation_id", "season", "number"),
                CONSTRAINT "PK_da5021501ce80efa03de6f40086" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b045d24f460eb7aa1ada8cfd0c" ON "licenses" ("federation_id", "status", "created_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4465faa34e1f75df47ba8a9116" ON "licenses" ("federation_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_dae2136f85783ff319abc0c1fd" ON "licenses" ("handler_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3b38821dd7cc1a68d28a35c25f" ON "licenses" ("dog_id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "licenses_active_key" ON "licenses" ("dog_id", "federation_id", "season")
            WHERE status IN ('pending', 'approved')
        `);
    await queryRunner.query(`
            CREATE TABLE "memberships" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid,
                "invited_email" text,
                "org_id" uuid NOT NULL,
                "org_type" text NOT NULL,
                "role" text NOT NULL,
                "status" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "memberships_org_invited_email_key" UNIQUE ("org_id", "invited_email"),
                CONSTRAINT "memberships_org_user_key" UNIQUE ("org_id", "user_id"),
                CONSTRAINT "CHK_4faf2e7368ac0a22937888713b" CHECK ((org_type = 'federation') = (role = 'officer')),
                CONSTRAINT "CHK_c97656680b4ee4f773ced5ae9e" CHECK (
                    (status = 'active') = (user_id IS NOT NULL)
                    AND (status = 'invited') = (invited_email IS NOT NULL)
                ),
                CONSTRAINT "PK_25d28bd932097a9e90495ede7b4" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9ba92b78fe676ccee32dc607fc" ON "memberships" ("invited_email")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7c1e2fdfed4f6838e0c05ae505" ON "memberships" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "ranking_definitions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "federation_id" uuid NOT NULL,
                "season" smallint NOT NULL,
                "points_by_rank" integer array NOT NULL DEFAULT '{10,8,6,1,1,1,1,1,1,1}',
                "minimum_qualification" text NOT NULL DEFAULT 'excellent',
                "clean_run_bonus" integer NOT NULL DEFAULT '0',
                "excellent_run_bonus" integer NOT NULL DEFAULT '0',
                "best_result_count" integer,
                CONSTRAINT "UQ_05aca3509a536eb63248cfcf12f" UNIQUE ("federation_id", "season"),
                CONSTRAINT "PK_87607753e65d418034868d05c4b" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "notices" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "type" text NOT NULL,
                "params" jsonb NOT NULL,
                "deduplication_key" text,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "read_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_43ec8baaa62a6eafb2168641bbc" UNIQUE ("user_id", "deduplication_key"),
                CONSTRAINT "PK_3eb18c29da25d6935fcbe584237" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c7fa265c58eca0ea2b5ed76f4d" ON "notices" ("user_id", "created_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "passkeys" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "credential_id" text NOT NULL,
                "public_key" bytea NOT NULL,
                "signature_counter" bigint NOT NULL,
                "name" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "last_used_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "passkeys_credential_id_key" UNIQUE ("credential_id"),
                CONSTRAINT "PK_db928e6fd79e7098911268a74c3" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_02227b9a8a34a808e3e23800b0" ON "passkeys" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "entries" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "trial_id" uuid NOT NULL,
                "dog_id" uuid NOT NULL,
                "handler_id" uuid NOT NULL,
                "participant_id" uuid NOT NULL,
                "status" text NOT NULL,
                "reason" text,
                "submission_index" SERIAL NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "entries_trial_dog_key" UNIQUE ("trial_id", "dog_id"),
                CONSTRAINT "PK_23d4e7e9b58d9939f113832915b" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2aa0e317b9afbdfcf19467caff" ON "entries" ("participant_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f178cbaf69a8fc2c07d6b6b2c2" ON "entries" ("dog_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_58eb752e8ddfb0f87b2a88fe48" ON "entries" ("handler_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "run_confirmations" (
                "id" uuid NOT NULL,
                "trial_id" uuid NOT NULL,
                "entry_id" uuid NOT NULL,
                "is_void" boolean NOT NULL,
                "faults" smallint NOT NULL,
                "refusals" smallint NOT NULL,
                "time_seconds" numeric(6, 2),
                "manual_outcome" text,
                "confirmed_by" uuid NOT NULL,
                "confirmed_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "status" text NOT NULL,
                "hold_reason" text,
                CONSTRAINT "CHK_ee15c16e1ac4697bc7cb19fdce" CHECK (
                    status = 'counted'
                    OR hold_reason IS NOT NULL
                ),
                CONSTRAINT "CHK_f8c9f33af9f51eabec60dea0e3" CHECK (
                    faults >= 0
                    AND refusals >= 0
                    AND time_seconds > 0
                ),
                CONSTRAINT "PK_2253f8a48df49e78f6356caf38f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5ca9e1b800ee13b2881e75cd7a" ON "run_confirmations" ("trial_id", "status")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_60e0aade02ceffd283d27682dd" ON "run_confirmations" ("entry_id", "confirmed_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "runs" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "trial_id" uuid NOT NULL,
                "entry_id" uuid NOT NULL,
                "confirmation_id" uuid NOT NULL,
                "faults" smallint NOT NULL,
                "refusals" smallint NOT NULL,
                "time_seconds" numeric(6, 2),
                "manual_outcome" text,
                "recorded_by" uuid NOT NULL,
                "recorded_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_f1923c7536be41993ca0ed2f322" UNIQUE ("entry_id"),
                CONSTRAINT "CHK_95d158286dc1c4f7f9b07c9253" CHECK (
                    faults >= 0
                    AND refusals >= 0
                    AND time_seconds > 0
                ),
                CONSTRAINT "PK_46d6a1e257c38ba58f1a3c30836" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_965ce3ff5948a65cbae55bd8ac" ON "runs" ("trial_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "start_positions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "trial_id" uuid NOT NULL,
                "entry_id" uuid NOT NULL,
                "order" integer NOT NULL,
                CONSTRAINT "UQ_cf4cf24021d23dec6c8c800b269" UNIQUE ("trial_id", "order") DEFERRABLE INITIALLY DEFERRED,
                CONSTRAINT "UQ_097fd0e12f6c5c19d991efb155a" UNIQUE ("entry_id"),
                CONSTRAINT "PK_4f317bfc1d7191548f317e06d3f" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "clubs"
            ADD CONSTRAINT "FK_1e0d3c0d59ad5a1a30b92b065f8" FOREIGN KEY ("federation_id") REFERENCES "federations"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "events"
            ADD CONSTRAINT "FK_d54bb512a9336aa807b92d4505a" FOREIGN KEY ("club_id") REFERENCES "clubs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "events"
            ADD CONSTRAINT "FK_089b165b5cfc37a9807df3a69fc" FOREIGN KEY ("federation_id") REFERENCES "federations"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "event_follows"
            ADD CONSTRAINT "FK_944d7097acae45523eeca5c36d4" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "event_follows"
            ADD CONSTRAINT "FK_e34a1f30757694004f429bf5d56" FOREIGN KEY ("event_id") REFERENCES "events"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "dogs"
            ADD CONSTRAINT "FK_466d39d780bc03d47ba6c8916a7" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "health_records"
            ADD CONSTRAINT "FK_0699fddf553e36036df9526190b" FOREIGN KEY ("dog_id") REFERENCES "dogs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "dog_photos"
            ADD CONSTRAINT "FK_94af647736eff70b2e651ca0471" FOREIGN KEY ("dog_id") REFERENCES "dogs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "participants"
            ADD CONSTRAINT "FK_1f663d2c0e63c2b9794b6b12802" FOREIGN KEY ("event_id") REFERENCES "events"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "participants"
            ADD CONSTRAINT "FK_24641b4a5db4926184f50b137d9" FOREIGN KEY ("dog_id") REFERENCES "dogs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "competition_models"
            ADD CONSTRAINT "FK_ccfd68bf4da0fec1b4b530fac8a" FOREIGN KEY ("federation_id") REFERENCES "federations"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "trials"
            ADD CONSTRAINT "FK_15eaedacbeb4c1be29080829c50" FOREIGN KEY ("event_id") REFERENCES "events"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "trials"
            ADD CONSTRAINT "FK_ec0bb74e473f0dc29b3329faca4" FOREIGN KEY ("model_id") REFERENCES "competition_models"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "trials"
            ADD CONSTRAINT "FK_302999def8dfd301caa85b1b228" FOREIGN KEY ("judge_user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "licenses"
            ADD CONSTRAINT "FK_3b38821dd7cc1a68d28a35c25fe" FOREIGN KEY ("dog_id") REFERENCES "dogs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "licenses"
            ADD CONSTRAINT "FK_dae2136f85783ff319abc0c1fd8" FOREIGN KEY ("handler_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "licenses"
            ADD CONSTRAINT "FK_4e3df20c1457de69ee6715afe63" FOREIGN KEY ("federation_id") REFERENCES "federations"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_7c1e2fdfed4f6838e0c05ae5051" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "ranking_definitions"
            ADD CONSTRAINT "FK_43d80f6b37b7367cdbad250c21a" FOREIGN KEY ("federation_id") REFERENCES "federations"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "notices"
            ADD CONSTRAINT "FK_b63e8dcd3d13a55e8099bfee902" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "passkeys"
            ADD CONSTRAINT "FK_02227b9a8a34a808e3e23800b00" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "entries"
            ADD CONSTRAINT "FK_dfd97b8b7466123b7ec46f8b95d" FOREIGN KEY ("trial_id") REFERENCES "trials"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "entries"
            ADD CONSTRAINT "FK_f178cbaf69a8fc2c07d6b6b2c24" FOREIGN KEY ("dog_id") REFERENCES "dogs"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "entries"
            ADD CONSTRAINT "FK_58eb752e8ddfb0f87b2a88fe489" FOREIGN KEY ("handler_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "entries"
            ADD CONSTRAINT "FK_2aa0e317b9afbdfcf19467caffc" FOREIGN KEY ("participant_id") REFERENCES "participants"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "run_confirmations"
            ADD CONSTRAINT "FK_60cd6f4544b3fb07f8778bcec53" FOREIGN KEY ("trial_id") REFERENCES "trials"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "run_confirmations"
            ADD CONSTRAINT "FK_e79bc91af4c02251d61caf4d7d1" FOREIGN KEY ("entry_id") REFERENCES "entries"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "runs"
            ADD CONSTRAINT "FK_965ce3ff5948a65cbae55bd8ac2" FOREIGN KEY ("trial_id") REFERENCES "trials"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "runs"
            ADD CONSTRAINT "FK_f1923c7536be41993ca0ed2f322" FOREIGN KEY ("entry_id") REFERENCES "entries"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "start_positions"
            ADD CONSTRAINT "FK_9afc1d001e0a2d99bef606bba22" FOREIGN KEY ("trial_id") REFERENCES "trials"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "start_positions"
            ADD CONSTRAINT "FK_097fd0e12f6c5c19d991efb155a" FOREIGN KEY ("entry_id") REFERENCES "entries"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "start_positions" DROP CONSTRAINT "FK_097fd0e12f6c5c19d991efb155a"
        `);
    await queryRunner.query(`
            ALTER TABLE "start_positions" DROP CONSTRAINT "FK_9afc1d001e0a2d99bef606bba22"
        `);
    await queryRunner.query(`
            ALTER TABLE "runs" DROP CONSTRAINT "FK_f1923c7536be41993ca0ed2f322"
        `);
    await queryRunner.query(`
            ALTER TABLE "runs" DROP CONSTRAINT "FK_965ce3ff5948a65cbae55bd8ac2"
        `);
    await queryRunner.query(`
            ALTER TABLE "run_confirmations" DROP CONSTRAINT "FK_e79bc91af4c02251d61caf4d7d1"
        `);
    await queryRunner.query(`
            ALTER TABLE "run_confirmations" DROP CONSTRAINT "FK_60cd6f4544b3fb07f8778bcec53"
        `);
    await queryRunner.query(`
            ALTER TABLE "entries" DROP CONSTRAINT "FK_2aa0e317b9afbdfcf19467caffc"
        `);
    await queryRunner.query(`
            ALTER TABLE "entries" DROP CONSTRAINT "FK_58eb752e8ddfb0f87b2a88fe489"
        `);
    await queryRunner.query(`
            ALTER TABLE "entries" DROP CONSTRAINT "FK_f178cbaf69a8fc2c07d6b6b2c24"
        `);
    await queryRunner.query(`
            ALTER TABLE "entries" DROP CONSTRAINT "FK_dfd97b8b7466123b7ec46f8b95d"
        `);
    await queryRunner.query(`
            ALTER TABLE "passkeys" DROP CONSTRAINT "FK_02227b9a8a34a808e3e23800b00"
        `);
    await queryRunner.query(`
            ALTER TABLE "notices" DROP CONSTRAINT "FK_b63e8dcd3d13a55e8099bfee902"
        `);
    await queryRunner.query(`
            ALTER TABLE "ranking_definitions" DROP CONSTRAINT "FK_43d80f6b37b7367cdbad250c21a"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_7c1e2fdfed4f6838e0c05ae5051"
        `);
    await queryRunner.query(`
            ALTER TABLE "licenses" DROP CONSTRAINT "FK_4e3df20c1457de69ee6715afe63"
        `);
    await queryRunner.query(`
            ALTER TABLE "licenses" DROP CONSTRAINT "FK_dae2136f85783ff319abc0c1fd8"
        `);
    await queryRunner.query(`
            ALTER TABLE "licenses" DROP CONSTRAINT "FK_3b38821dd7cc1a68d28a35c25fe"
        `);
    await queryRunner.query(`
            ALTER TABLE "trials" DROP CONSTRAINT "FK_302999def8dfd301caa85b1b228"
        `);
    await queryRunner.query(`
            ALTER TABLE "trials" DROP CONSTRAINT "FK_ec0bb74e473f0dc29b3329faca4"
        `);
    await queryRunner.query(`
            ALTER TABLE "trials" DROP CONSTRAINT "FK_15eaedacbeb4c1be29080829c50"
        `);
    await queryRunner.query(`
            ALTER TABLE "competition_models" DROP CONSTRAINT "FK_ccfd68bf4da0fec1b4b530fac8a"
        `);
    await queryRunner.query(`
            ALTER TABLE "participants" DROP CONSTRAINT "FK_24641b4a5db4926184f50b137d9"
        `);
    await queryRunner.query(`
            ALTER TABLE "participants" DROP CONSTRAINT "FK_1f663d2c0e63c2b9794b6b12802"
        `);
    await queryRunner.query(`
            ALTER TABLE "dog_photos" DROP CONSTRAINT "FK_94af647736eff70b2e651ca0471"
        `);
    await queryRunner.query(`
            ALTER TABLE "health_records" DROP CONSTRAINT "FK_0699fddf553e36036df9526190b"
        `);
    await queryRunner.query(`
            ALTER TABLE "dogs" DROP CONSTRAINT "FK_466d39d780bc03d47ba6c8916a7"
        `);
    await queryRunner.query(`
            ALTER TABLE "event_follows" DROP CONSTRAINT "FK_e34a1f30757694004f429bf5d56"
        `);
    await queryRunner.query(`
            ALTER TABLE "event_follows" DROP CONSTRAINT "FK_944d7097acae45523eeca5c36d4"
        `);
    await queryRunner.query(`
            ALTER TABLE "events" DROP CONSTRAINT "FK_089b165b5cfc37a9807df3a69fc"
        `);
    await queryRunner.query(`
            ALTER TABLE "events" DROP CONSTRAINT "FK_d54bb512a9336aa807b92d4505a"
        `);
    await queryRunner.query(`
            ALTER TABLE "clubs" DROP CONSTRAINT "FK_1e0d3c0d59ad5a1a30b92b065f8"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            DROP TABLE "start_positions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_965ce3ff5948a65cbae55bd8ac"
        `);
    await queryRunner.query(`
            DROP TABLE "runs"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_60e0aade02ceffd283d27682dd"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5ca9e1b800ee13b2881e75cd7a"
        `);
    await queryRunner.query(`
            DROP TABLE "run_confirmations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_58eb752e8ddfb0f87b2a88fe48"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f178cbaf69a8fc2c07d6b6b2c2"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2aa0e317b9afbdfcf19467caff"
        `);
    await queryRunner.query(`
            DROP TABLE "entries"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_02227b9a8a34a808e3e23800b0"
        `);
    await queryRunner.query(`
            DROP TABLE "passkeys"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c7fa265c58eca0ea2b5ed76f4d"
        `);
    await queryRunner.query(`
            DROP TABLE "notices"
        `);
    await queryRunner.query(`
            DROP TABLE "ranking_definitions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7c1e2fdfed4f6838e0c05ae505"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9ba92b78fe676ccee32dc607fc"
        `);
    await queryRunner.query(`
            DROP TABLE "memberships"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."licenses_active_key"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3b38821dd7cc1a68d28a35c25f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_dae2136f85783ff319abc0c1fd"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4465faa34e1f75df47ba8a9116"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b045d24f460eb7aa1ada8cfd0c"
        `);
    await queryRunner.query(`
            DROP TABLE "licenses"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b1c3edf3252b9f133c6b98d1c3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ec0bb74e473f0dc29b3329faca"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d567e2cb791eb4ae9e6dcca3c4"
        `);
    await queryRunner.query(`
            DROP TABLE "trials"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ccfd68bf4da0fec1b4b530fac8"
        `);
    await queryRunner.query(`
            DROP TABLE "competition_models"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_24641b4a5db4926184f50b137d"
        `);
    await queryRunner.query(`
            DROP TABLE "participants"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_94af647736eff70b2e651ca047"
        `);
    await queryRunner.query(`
            DROP TABLE "dog_photos"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0699fddf553e36036df9526190"
        `);
    await queryRunner.query(`
            DROP TABLE "health_records"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_466d39d780bc03d47ba6c8916a"
        `);
    await queryRunner.query(`
            DROP TABLE "dogs"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e34a1f30757694004f429bf5d5"
        `);
    await queryRunner.query(`
            DROP TABLE "event_follows"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_803d9295d4143a83f8040fd9b6"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_414641c43e45ef51c4ae8df244"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e13c67b079be558c1484ed3d48"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3f5d8af5f08301aaef5e216043"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_97b84506187f081e52a4f3bd6a"
        `);
    await queryRunner.query(`
            DROP TABLE "events"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1e0d3c0d59ad5a1a30b92b065f"
        `);
    await queryRunner.query(`
            DROP TABLE "clubs"
        `);
    await queryRunner.query(`
            DROP TABLE "federations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_86f256b798ad789a88ec37744b"
        `);
    await queryRunner.query(`
            DROP TABLE "passkey_challenges"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_codes"
        `);
  }
}
