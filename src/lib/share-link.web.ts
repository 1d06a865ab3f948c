import * as Clipboard from 'expo-clipboard';
import type { ShareOutcome } from './share-link';

export async function shareLink(_title: string, url: string): Promise<ShareOutcome> {
  await Clipboard.setStringAsync(url);
  return 'copied';
}
