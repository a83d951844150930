import type { KeyValueStorage } from '../platform/types';

/** Step N converts a value from format version N + 1 to N + 2. The current version follows the last step. */
export type Migrations = ((value: never) => unknown)[];

export function serializeValue(value: unknown, migrations: Migrations): string {
  return JSON.stringify({ formatVersion: migrations.length + 1, value });
}

/** Returns the value in the current format, or undefined if `text` is missing or corrupt. */
export function parseValue<Value>(
  text: string | null | undefined,
  migrations: Migrations,
): Value | undefined {
  try {
    const { formatVersion, value } = JSON.parse(text ?? '') as { formatVersion: number; value: unknown };
    return migrations
      .slice(formatVersion - 1)
      .reduce((older, migrate) => migrate(older as never), value) as Value;
  } catch {
    return undefined;
  }
}

export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
  migrations: Migrations,
): Promise<Value | undefined> {
  return parseValue((await storage.getMany([key]))[key], migrations);
}

export function writeValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
  migrations: Migrations,
): Promise<void> {
  return storage.setMany({ [key]: serializeValue(value, migrations) });
}
