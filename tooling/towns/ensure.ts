import { readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { serialize } from 'node:v8';
import { GAZETTEER_FILE } from '../../apps/server/src/features/places/gazetteer';
import { compileGazetteer } from './compile';

const HERE = new URL('./', import.meta.url);

const changedAt = (file: URL): number => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Writes the server's file of towns, unless it is newer than the code that makes it. */
export default function ensureTowns(): void {
  const sources = [
    ...readdirSync(HERE).map((name) => new URL(name, HERE)),
    ...['gazetteer.ts', 'spelling.ts'].map((name) => new URL(name, GAZETTEER_FILE)),
  ];
  if (changedAt(GAZETTEER_FILE) > Math.max(...sources.map(changedAt))) return;

  const draft = `${fileURLToPath(GAZETTEER_FILE)}.${process.pid}`;
  writeFileSync(draft, serialize(compileGazetteer()));
  renameSync(draft, GAZETTEER_FILE);
}
