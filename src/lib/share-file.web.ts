import type { ExportedFile } from '@/api/generated';

/** Downloads `file`. */
export async function shareFile({ fileName, mimeType, content }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
