/** An active entry counts towards its trial's limit or is on its waitlist. */
export function isEntryActive(status: string | null): boolean {
  return status === 'submitted' || status === 'accepted';
}
