/** Returns a `mailto:`, `tel:` or web URL for `contact`, or null when it is any other text. */
export function getContactUrl(contact: string): string | null {
  if (/^[\w.+-]+@[\w-]+(\.[\w-]+)+$/.test(contact)) return `mailto:${contact}`;
  if (/^\+?\d[\d ()-]{7,}$/.test(contact)) return `tel:${contact.replace(/[^\d+]/g, '')}`;
  return /^https?:\/\/\S+$/.test(contact) ? contact : null;
}
