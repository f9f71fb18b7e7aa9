import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** Undefined when nothing is kept, or what is kept was written by a version with another shape. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  } catch {
    return undefined;
  }
}

export function writeStored(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function clearStored(): Promise<void> {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
