/** Reduces `title` to letters, digits and hyphens, which every file system accepts. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{N}]+/gu) ?? ['salto'];
  return `${Array.from(words.join('-').toLowerCase()).slice(0, 60).join('')}.${extension}`;
}
