/** Over a row of `participants` and its row of `dogs`: a deleted dog is listed only in an event where it has a result. */
export const IS_PARTICIPANT_LISTED_SQL = `(dogs.deleted_at IS NULL OR EXISTS (
  SELECT FROM entries result WHERE result.participant_id = participants.id AND result.status = 'accepted'
))`;
