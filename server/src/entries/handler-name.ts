/** Who runs the dog, over a row of `participants` and its owner's row of `users`. Null for a deleted account. */
export const HANDLER_NAME_SQL =
  'CASE WHEN users.deleted_at IS NULL THEN coalesce(participants.handler_name, users.name) END';
