import {z} from 'zod';

import type {StorageAdapter} from '../adapters';

export interface DocumentFormat<Data> {
  /** The step at index `n` converts format version `n + 1` to version `n + 2`. */
  upgradeSteps: ReadonlyArray<(data: unknown) => unknown>;
  /** Throws if `data` does not have the current format. */
  parse(data: unknown): Data;
}

// Android can write a row of over 2 MB but not read it back. A character takes up to 3 bytes.
const MAX_DOCUMENT_LENGTH = 500_000;

const envelopeSchema = z.object({
  formatVersion: z.int().min(1),
  data: z.unknown(),
});

/** `schema` checks the structure that the app dereferences; other fields pass unchanged. */
export function defineFormat<Data>(
  schema: z.ZodType,
  upgradeSteps: DocumentFormat<Data>['upgradeSteps'] = [],
): DocumentFormat<Data> {
  return {
    upgradeSteps,
    parse(data) {
      schema.parse(data);
      return data as Data;
    },
  };
}

export function encodeDocument<Data>(
  format: DocumentFormat<Data>,
  data: Data,
): string {
  const formatVersion = format.upgradeSteps.length + 1;
  const text = JSON.stringify({formatVersion, data});
  if (text.length > MAX_DOCUMENT_LENGTH) {
    throw new Error(
      `Document length ${text.length} exceeds ${MAX_DOCUMENT_LENGTH}`,
    );
  }
  return text;
}

/** Returns null if `text` is corrupt or was written by a newer version of the app. */
export function decodeDocument<Data>(
  format: DocumentFormat<Data>,
  text: string,
): Data | null {
  try {
    const {formatVersion, data} = envelopeSchema.parse(JSON.parse(text));
    if (formatVersion > format.upgradeSteps.length + 1) {
      return null;
    }
    return format.parse(
      format.upgradeSteps
        .slice(formatVersion - 1)
        .reduce((upgradedData, upgrade) => upgrade(upgradedData), data),
    );
  } catch {
    return null;
  }
}

/** Reads data that has a default or can be fetched again: any failure yields null. */
export async function readCachedDocument<Data>(
  storage: StorageAdapter,
  key: string,
  format: DocumentFormat<Data>,
): Promise<Data | null> {
  const text = await storage.getItem(key).catch(() => null);
  return text === null ? null : decodeDocument(format, text);
}

/** Omits each key that cannot be read, because one such row fails a whole `getMany`. */
export async function readAvailableItems(
  storage: StorageAdapter,
  keys: string[],
): Promise<Record<string, string | null>> {
  try {
    return await storage.getMany(keys);
  } catch {
    const results = await Promise.allSettled(
      keys.map(async key => [key, await storage.getItem(key)] as const),
    );
    return Object.fromEntries(
      results.flatMap(result =>
        result.status === 'fulfilled' ? [result.value] : [],
      ),
    );
  }
}
