/** Tests an event on a federation's calendar. */
export function isSanctioned(event: { isCancelled: boolean; sanctionRevocationReason: string | null }): boolean {
  return !event.isCancelled && event.sanctionRevocationReason === null;
}
