import type { EntityManager } from 'typeorm';

/** Erases the personal data of a user. The `users` row remains, because results refer to it. */
export async function eraseUser(manager: EntityManager, userId: string, email: string, now: Date): Promise<void> {
  // This update comes first because it waits for the transactions that are inserting rows for the user.
  await manager.sql`
    UPDATE users SET auth_id = DEFAULT, name = NULL, email = NULL, country = NULL, muted_notice_categories = DEFAULT,
      deleted_at = ${now}
    WHERE id = ${userId}`;
  await manager.sql`
    WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = ${userId}),
      deleted_codes AS (DELETE FROM sign_in_codes WHERE email = ${email}),
      deleted_passkeys AS (DELETE FROM passkeys WHERE user_id = ${userId}),
      deleted_challenges AS (DELETE FROM passkey_challenges WHERE user_id = ${userId}),
      deleted_memberships AS (DELETE FROM memberships WHERE user_id = ${userId} OR invited_email = ${email}),
      deleted_notices AS (DELETE FROM notices WHERE user_id = ${userId}),
      deleted_follows AS (DELETE FROM event_follows WHERE user_id = ${userId})
    UPDATE participants SET handler_name = NULL WHERE dog_id IN (SELECT id FROM dogs WHERE owner_id = ${userId})`;
}
