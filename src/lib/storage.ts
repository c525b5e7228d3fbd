import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

/** The format of every value on the device. A new version needs a migration for the basket. */
const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  value: z.unknown(),
});

/** Returns null when the value is missing, damaged or in another format version. */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch {
    return null;
  }
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(
    key,
    JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value }),
  );
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
