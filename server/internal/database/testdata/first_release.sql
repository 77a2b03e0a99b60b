-- Data as the first release stores it. Once that is released, this file never changes.
-- The officer's device has pulled up to revision 2 and does not know that change …c1 was applied at revision 3.

INSERT INTO organisations (id, name, time_zone, revision)
VALUES ('00000000-0000-4000-8000-000000000001', 'Riverside Council', 'Europe/London', 1);

INSERT INTO sync_counters (org_id, revision, epoch) VALUES ('00000000-0000-4000-8000-000000000001', 3, 1);

INSERT INTO user_profiles (org_id, id, display_name, email, role, revision)
SELECT id, '00000000-0000-4000-8000-000000000002', 'Ada Okafor', 'ada@example.org', 'officer', 1 FROM organisations;

INSERT INTO sessions (org_id, id, user_id)
SELECT org_id, '00000000-0000-4000-8000-000000000003', id FROM user_profiles;

INSERT INTO refresh_tokens (org_id, session_id, token_hash, generation, expires_at)
SELECT org_id, id, sha256('FIRSTRELEASETOKEN'), 1, now() + interval '1 day' FROM sessions;

INSERT INTO locations (org_id, id, name, kind, revision)
SELECT id, '00000000-0000-4000-8000-000000000004', 'Room 1', 'room', 2 FROM organisations;

INSERT INTO categories (org_id, id, name, revision)
SELECT id, '00000000-0000-4000-8000-000000000005', 'Laptop', 2 FROM organisations;

INSERT INTO assets (org_id, id, code, code_key, description, category_id, location_id, condition, condition_at,
                    custody_movement_id, created_at, updated_at, revision)
SELECT id, '00000000-0000-4000-8000-0000000000a1', 'A-0001', 'a-0001', 'Dell Latitude',
       '00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000004', 'good', '2026-03-01T09:00:00Z',
       '00000000-0000-4000-8000-0000000000b1', '2026-03-01T09:00:00Z', '2026-03-01T09:00:00Z', 3
FROM organisations;

INSERT INTO movements (org_id, id, asset_id, kind, to_location_id, batch_id, by_user_id, at, revision)
SELECT org_id, custody_movement_id, id, 'register', location_id, custody_movement_id,
       '00000000-0000-4000-8000-000000000002', created_at, 3
FROM assets;

INSERT INTO applied_changes (org_id, id) SELECT id, '00000000-0000-4000-8000-0000000000c1' FROM organisations;

INSERT INTO river_job (kind, args, max_attempts) VALUES ('password_reset_mail', '{"email": "ada@example.org"}', 12);
