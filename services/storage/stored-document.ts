import {z} from 'zod';

import type {StorageAdapter} from '../adapters';

export interface DocumentFormat<Data> {
  /** The step at index `n` converts format version `n + 1` to version `n + 2`. */
  upgradeSteps: ReadonlyArray<(data: unknown) => unknown>;
  /** Throws if `data` does not have the current format. */
  parse(data: unknown): Data;
}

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
  return JSON.stringify({formatVersion: format.upgradeSteps.length + 1, data});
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
