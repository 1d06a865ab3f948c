import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { ExportedFile } from '@/api/generated';

/** Writes `file` to the cache directory and opens the share sheet. */
export async function shareFile({ fileName, mimeType, content }: ExportedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}
