-- Rows as version 1.0.0 wrote them, for its schema. Add rows when a migration needs a case; never adapt them to a later schema.
-- The tests refer to a row by the label of its id.
CREATE FUNCTION pg_temp.id(label text) RETURNS uuid LANGUAGE sql
  RETURN overlay(overlay(md5(label) PLACING '4' FROM 13) PLACING '8' FROM 17)::uuid;

-- Inês has every role, and owns the dogs. Her session token is "release-token".
INSERT INTO users (id, name, email, language, country, muted_notice_categories, created_at, deleted_at) VALUES
  (pg_temp.id('ines'), 'Inês Carvalho', 'ines@salto.example', 'pt', 'PT', '{reminders}', '2027-01-01Z', NULL),
  (pg_temp.id('deleted user'), NULL, NULL, 'es', NULL, '{}', '2027-01-01Z', '2027-02-25Z');
INSERT INTO sessions (user_id, token_hash, created_at, last_used_at) VALUES
  (pg_temp.id('ines'), translate(encode(sha256('release-token'), 'base64'), '+/=', '-_'), '2027-02-01Z', '2027-02-28Z');
INSERT INTO passkeys (user_id, credential_id, public_key, signature_counter, name, created_at) VALUES
  (pg_temp.id('ines'), 'Y3JlZGVudGlhbA', '\xa501', 3, 'Phone', '2027-01-02Z');

INSERT INTO federations (id, name, short_name, country, time_zone, license_regime) VALUES
  (pg_temp.id('federation'), 'Federação de Agility', 'FA', 'PT', 'Europe/Lisbon', 'official');
INSERT INTO competition_models (id, federation_id, name, created_at) VALUES
  (pg_temp.id('model'), pg_temp.id('federation'), 'Standard', '2027-01-01Z');
INSERT INTO ranking_definitions (federation_id, season, points_by_rank, clean_run_bonus) VALUES
  (pg_temp.id('federation'), 2027, '{20,15,10}', 2);
INSERT INTO clubs (id, name, country, region, federation_id, affiliation_status, affiliation_requested_at) VALUES
  (pg_temp.id('club'), 'Clube do Douro', 'PT', 'PT-13', pg_temp.id('federation'), 'affiliated', '2027-01-01Z');
INSERT INTO memberships (user_id, invited_email, org_id, org_type, role, status, created_at) VALUES
  (pg_temp.id('ines'), NULL, pg_temp.id('club'), 'club', 'admin', 'active', '2027-01-01Z'),
  (pg_temp.id('ines'), NULL, pg_temp.id('federation'), 'federation', 'officer', 'active', '2027-01-01Z'),
  (NULL, 'rui@salto.example', pg_temp.id('club'), 'club', 'judge', 'invited', '2027-02-01Z');

INSERT INTO dogs (id, owner_id, name, breed, sex, birth_date, microchip, height_cm, size_category, photo_id, created_at) VALUES
  (pg_temp.id('Faísca'), pg_temp.id('ines'), 'Faísca', 'Sheltie', 'F', '2022-05-01', '941000000000001', 41, 'M', pg_temp.id('photo'), '2027-01-01Z');
-- Deleted dogs: Rex has a run, Luna a published "did not start", and Nina only accepted entries.
INSERT INTO dogs (id, owner_id, name, size_category, created_at, deleted_at) VALUES
  (pg_temp.id('Rex'), pg_temp.id('deleted user'), 'Rex', 'M', '2027-01-01Z', '2027-02-25Z'),
  (pg_temp.id('Luna'), pg_temp.id('deleted user'), 'Luna', 'M', '2027-01-01Z', '2027-02-25Z'),
  (pg_temp.id('Nina'), pg_temp.id('ines'), 'Nina', 'M', '2027-01-01Z', '2027-02-25Z');
INSERT INTO dog_photos (id, dog_id, jpeg_data) VALUES (pg_temp.id('photo'), pg_temp.id('Faísca'), '\xffd8ffd9');
INSERT INTO health_records (dog_id, type, date, valid_until, notes) VALUES
  (pg_temp.id('Faísca'), 'vaccination', '2027-01-10', '2028-01-09', 'Rabies');
INSERT INTO licenses (dog_id, handler_id, federation_id, season, number, level, status, regime, decided_by, decided_at, created_at) VALUES
  (pg_temp.id('Faísca'), pg_temp.id('ines'), pg_temp.id('federation'), 2027, '0001', 1, 'approved', 'official', pg_temp.id('ines'), '2027-01-12Z', '2027-01-11Z'),
  (pg_temp.id('Faísca'), pg_temp.id('ines'), pg_temp.id('federation'), 2028, NULL, NULL, 'pending', 'official', NULL, NULL, '2027-02-11Z');

-- The "scored" event waits for a trial that only Nina entered. The "unscored" event did not take place on its date.
INSERT INTO events (id, club_id, federation_id, title, start_date, end_date, venue, country, region, time_zone, entry_close, status)
SELECT pg_temp.id(label), pg_temp.id('club'), pg_temp.id('federation'), title, date::date, date::date, 'Parque Oriental',
  'PT', 'PT-13', 'Europe/Lisbon', date::timestamp AT TIME ZONE 'UTC' - interval '7 days', status
FROM (VALUES
  ('scored', 'Open de Inverno', '2027-02-13', 'running'),
  ('unscored', 'Taça do Douro', '2027-02-20', 'entries_closed'),
  ('open', 'Open de Primavera', '2027-03-27', 'published')
) AS event (label, title, date, status);
INSERT INTO event_follows (user_id, event_id) VALUES (pg_temp.id('ines'), pg_temp.id('open'));

INSERT INTO trials (id, event_id, model_id, date, discipline, level, size_category, sequence_index, course_length_m, sct_seconds,
  mct_seconds, start_list_published, start_list_version, results_published, results_published_at)
SELECT pg_temp.id(event || ' ' || discipline), events.id, pg_temp.id('model'), start_date, discipline, 1, 'M', sequence_index, 180, 40,
  72, has_start_list, has_start_list::integer, has_results, CASE WHEN has_results THEN '2027-02-13T18:00Z'::timestamptz END
FROM (VALUES
  ('scored', 'agility', 0, true, true),
  ('scored', 'jumping', 1, true, true),
  ('unscored', 'agility', 0, true, false),
  ('open', 'agility', 0, false, false)
) AS trial (event, discipline, sequence_index, has_start_list, has_results)
JOIN events ON events.id = pg_temp.id(event);
INSERT INTO trials (id, event_id, model_id, date, discipline, level, size_category, sequence_index) VALUES
  (pg_temp.id('scored level 2'), pg_temp.id('scored'), pg_temp.id('model'), '2027-02-13', 'agility', 2, 'M', 2);

CREATE TEMPORARY TABLE starters (event, trial, dog, status, bib, "order", faults, time_seconds) AS VALUES
  ('scored', 'scored agility', 'Rex', 'accepted', 1, 1, 1, 37.5),
  ('scored', 'scored agility', 'Faísca', 'accepted', 2, 2, 0, 38.25),
  ('scored', 'scored agility', 'Luna', 'accepted', 3, 3, NULL, NULL),
  ('scored', 'scored jumping', 'Faísca', 'accepted', 2, 1, 0, 41),
  ('scored', 'scored level 2', 'Nina', 'accepted', NULL, NULL, NULL, NULL),
  ('unscored', 'unscored agility', 'Nina', 'accepted', 1, 1, NULL, NULL),
  ('unscored', 'unscored agility', 'Faísca', 'accepted', 2, 2, NULL, NULL),
  ('open', 'open agility', 'Faísca', 'submitted', NULL, NULL, NULL, NULL);
INSERT INTO participants (id, event_id, dog_id, bib)
SELECT DISTINCT pg_temp.id(event || dog), pg_temp.id(event), pg_temp.id(dog), bib FROM starters;
INSERT INTO entries (id, trial_id, dog_id, handler_id, participant_id, status, created_at)
SELECT pg_temp.id(trial || dog), pg_temp.id(trial), dogs.id, owner_id, pg_temp.id(event || dog), status, '2027-02-01Z'
FROM starters JOIN dogs ON dogs.id = pg_temp.id(dog);
INSERT INTO start_positions (trial_id, entry_id, "order")
SELECT pg_temp.id(trial), pg_temp.id(trial || dog), "order" FROM starters WHERE "order" IS NOT NULL;
INSERT INTO run_confirmations (id, trial_id, entry_id, is_void, faults, refusals, time_seconds, confirmed_by, confirmed_at, status)
SELECT gen_random_uuid(), pg_temp.id(trial), pg_temp.id(trial || dog), false, faults, 0, time_seconds, pg_temp.id('ines'),
  '2027-02-13T10:00Z', 'counted'
FROM starters WHERE time_seconds IS NOT NULL;
INSERT INTO runs (trial_id, entry_id, confirmation_id, faults, refusals, time_seconds, recorded_by, recorded_at)
SELECT trial_id, entry_id, id, faults, refusals, time_seconds, confirmed_by, confirmed_at FROM run_confirmations;

INSERT INTO notices (user_id, type, params, created_at) VALUES
  (pg_temp.id('ines'), 'results_published', jsonb_build_object('eventId', pg_temp.id('scored'), 'eventTitle', 'Open de Inverno'), '2027-02-13T18:00Z');
