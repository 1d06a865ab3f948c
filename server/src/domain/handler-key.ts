/**
 * Identifies the person who runs a dog. The name is the key, because a handler also runs dogs that other accounts
 * entered. `handlerName` is null only for a deleted account.
 */
export function getHandlerKey({ handlerId, handlerName }: { handlerId: string; handlerName: string | null }): string {
  return (
    handlerName
      ?.normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase() ?? handlerId
  );
}
