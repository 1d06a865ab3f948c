import { isQueuedUpload } from './is-queued-upload';
import type { QueuedUpload } from './queued-upload';

export interface QueueSalvage {
  uploads: QueuedUpload[];
  /** The stored text without the salvaged uploads. */
  remainder: string;
}

/**
 * In format 1, `type` is an upload's first property and `refusalCode` its last. JSON escapes the quotes in a name, so
 * no name can match. The lookahead keeps a truncated upload from extending into the next one.
 */
const UPLOAD_PATTERN = /\{"type":(?:(?!\{"type":)[^])*?"refusalCode":(?:null|"\w+")\}/g;

/** Another format may give the same properties another meaning. */
const OTHER_VERSION_PATTERN = /^\{"version":(?!1,)\d+,/;

function parseUpload(json: string): QueuedUpload | null {
  try {
    const value: unknown = JSON.parse(json);
    return isQueuedUpload(value) ? value : null;
  } catch {
    return null;
  }
}

/** Extracts every complete upload from the `text` of an unreadable queue. */
export function salvageQueue(text: string): QueueSalvage {
  if (OTHER_VERSION_PATTERN.test(text)) return { uploads: [], remainder: text };
  const uploads: QueuedUpload[] = [];
  const remainder = text.replace(UPLOAD_PATTERN, (json) => {
    const upload = parseUpload(json);
    if (upload) uploads.push(upload);
    return upload ? '' : json;
  });
  return { uploads, remainder };
}
