import { createLazyLogPage, type LogPage, type LogPageSummary } from '../../domain/logs/logPage';
import type { KeyValueStorage } from '../../services/storage';
import type { InjectionLog } from '../../types/injectionLog';
import { STORAGE_VERSION } from './storedValue';

const HEADER_PATTERN = new RegExp(`^{"version":${STORAGE_VERSION},"checksum":"(\\w+)","summary":`);
/** No summary contains this text, because JSON escapes the quotes inside a string. */
const RECORDS_MARKER = ',"records":';

/** `{ version, checksum, summary, records }`. The checksum covers the text from the summary on. */
export async function encodeLogPage(storage: KeyValueStorage, page: LogPage): Promise<string> {
  const body = `${JSON.stringify(page.summary)}${RECORDS_MARKER}${JSON.stringify(page.getLogs())}}`;
  const checksum = await storage.computeChecksum(body);
  return `{"version":${STORAGE_VERSION},"checksum":"${checksum}","summary":${body}`;
}

/**
 * Text that is exactly as `encodeLogPage` made it holds logs that were validated when they were
 * saved, so only its summary is parsed now. Null for any other text, which needs full validation.
 */
export async function decodeIntactLogPage(
  storage: KeyValueStorage,
  text: string,
): Promise<LogPage | null> {
  const header = HEADER_PATTERN.exec(text);
  if (!header) return null;
  const body = text.slice(header[0].length);
  if ((await storage.computeChecksum(body)) !== header[1]) return null;

  const markerIndex = body.indexOf(RECORDS_MARKER);
  const summary: LogPageSummary = JSON.parse(body.slice(0, markerIndex));
  return createLazyLogPage(summary, (): InjectionLog[] =>
    JSON.parse(body.slice(markerIndex + RECORDS_MARKER.length, -1)),
  );
}
