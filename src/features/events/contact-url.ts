import { normalizeEmail, removeDigitSeparators } from '@domain/user-text';

/** Returns a `mailto:`, `tel:` or web URL for `contact`, or null when it is any other text. */
export function getContactUrl(contact: string): string | null {
  const email = normalizeEmail(contact);
  if (/^[\w.+-]+@[\w-]+(\.[\w-]+)+$/.test(email)) return `mailto:${email}`;

  // The "(0)" of an international number is dialled only within its country.
  const phoneNumber = removeDigitSeparators(contact).replace(/\(0\)|[()]/g, '');
  if (/^\+?\d{8,15}$/.test(phoneNumber)) return `tel:${phoneNumber}`;

  // Android matches a scheme only in lower case.
  if (/^https?:\/\/\S+$/i.test(contact)) return contact.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  return /^([\w-]+\.)+[a-z]{2,}(\/\S*)?$/i.test(contact) ? `https://${contact}` : null;
}
