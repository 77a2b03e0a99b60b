-- name: GetActiveAccount :one
SELECT sqlc.embed(user_profiles), passwords.password_hash
FROM user_profiles
LEFT JOIN passwords ON passwords.org_id = user_profiles.org_id AND passwords.user_id = user_profiles.id
WHERE user_profiles.email = @email::text AND user_profiles.active;

-- name: GetActiveAccountByID :one
SELECT sqlc.embed(user_profiles), passwords.password_hash
FROM user_profiles
LEFT JOIN passwords ON passwords.org_id = user_profiles.org_id AND passwords.user_id = user_profiles.id
WHERE user_profiles.org_id = @org_id AND user_profiles.id = @id AND user_profiles.email IS NOT NULL AND user_profiles.active;

-- name: InsertUser :one
INSERT INTO user_profiles (org_id, id, display_name, email, role, language, edited_by_user_id, revision)
VALUES (@org_id, @id, @display_name, @email::text, @role, @language, @edited_by_user_id, @revision)
RETURNING *;

-- name: ConvertPersonToUser :one
UPDATE user_profiles
SET display_name = @display_name, email = @email::text, role = @role, language = @language, active = true,
    version = version + 1, edited_by_user_id = @edited_by_user_id, edited_at = now(), revision = @revision
WHERE org_id = @org_id AND id = @id AND email IS NULL AND merged_into_id IS NULL
RETURNING *;

-- name: UpsertPassword :exec
INSERT INTO passwords (org_id, user_id, password_hash) VALUES (@org_id, @user_id, @password_hash)
ON CONFLICT (org_id, user_id) DO UPDATE SET password_hash = excluded.password_hash;

-- name: InsertOneTimeCode :exec
INSERT INTO one_time_codes (org_id, user_id, code_hash, expires_at) VALUES (@org_id, @user_id, @code_hash, @expires_at);

-- name: GetOneTimeCodeExpiry :one
SELECT expires_at FROM one_time_codes
WHERE org_id = @org_id AND user_id = @user_id AND code_hash = @code_hash AND expires_at > now();

-- name: ConsumeOneTimeCode :one
DELETE FROM one_time_codes USING user_profiles
WHERE user_profiles.email = @email::text AND user_profiles.active
  AND one_time_codes.org_id = user_profiles.org_id AND one_time_codes.user_id = user_profiles.id
  AND one_time_codes.code_hash = @code_hash AND one_time_codes.expires_at > now()
RETURNING one_time_codes.org_id, one_time_codes.user_id;

-- name: DeleteOneTimeCodes :exec
DELETE FROM one_time_codes WHERE org_id = @org_id AND user_id = @user_id;

-- name: InsertSession :exec
INSERT INTO sessions (org_id, id, user_id) VALUES (@org_id, @id, @user_id);

-- name: GetSessionRole :one
SELECT user_profiles.role
FROM sessions
JOIN user_profiles ON user_profiles.org_id = sessions.org_id AND user_profiles.id = sessions.user_id
WHERE sessions.org_id = @org_id AND sessions.id = @id AND user_profiles.active;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE org_id = @org_id AND user_id = @user_id;

-- name: DeleteSessionByToken :exec
DELETE FROM sessions USING refresh_tokens
WHERE refresh_tokens.token_hash = @token_hash
  AND sessions.org_id = refresh_tokens.org_id AND sessions.id = refresh_tokens.session_id;

-- name: InsertRefreshToken :exec
INSERT INTO refresh_tokens (org_id, session_id, token_hash, generation, expires_at)
VALUES (@org_id, @session_id, @token_hash, @generation, @expires_at);

-- name: LockSessionByToken :one
SELECT sqlc.embed(user_profiles), refresh_tokens.session_id, refresh_tokens.generation
FROM refresh_tokens
JOIN sessions ON sessions.org_id = refresh_tokens.org_id AND sessions.id = refresh_tokens.session_id
JOIN user_profiles ON user_profiles.org_id = sessions.org_id AND user_profiles.id = sessions.user_id
WHERE refresh_tokens.token_hash = @token_hash AND refresh_tokens.expires_at > now() AND user_profiles.active
FOR UPDATE OF sessions;

-- name: DeleteSupersededRefreshTokens :exec
DELETE FROM refresh_tokens
WHERE org_id = @org_id AND session_id = @session_id AND generation <= @generation AND token_hash <> @token_hash;
