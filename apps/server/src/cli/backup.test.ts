import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { flirtsApi } from '@td/core/api/flirts';
import { expect, test } from 'vitest';
import { newDeployment, scratchFolder, startServer } from '../../test/deployment';
import { runCommand, type Environment } from '../../test/process';
import { joinAs, joinAsCouple } from '../../test/remote';
import { connect } from '../../test/socket';
import { readArchive } from '../platform/backup/archive';

async function backUp(env: Environment) {
  const file = join(await scratchFolder(), 'backup.tar.gz');
  expect(await runCommand(['backup', file], env)).toMatchObject({ status: 0 });
  return file;
}

async function contentsOf(file: string) {
  const contents: Record<string, unknown> = {};
  for await (const { name, bytes } of readArchive(file)) {
    contents[name] = name.endsWith('.json') ? JSON.parse(bytes.toString()) : bytes.toString('hex');
  }
  return contents;
}

test('a backup carries everything from the embedded database to PostgreSQL and back', async () => {
  const home = await newDeployment('embedded');
  const first = await startServer(home);
  const { ada, kit, conversationId } = await joinAsCouple(first);
  await ada.call(first, flirtsApi.send, { body: { toUser: kit.id } });
  await (await connect(first, ada)).say(conversationId, 'It\'s "quoted" \\ 🏳️‍⚧️\nand long');
  await first.stop();

  const original = await backUp(home);
  expect(statSync(original).mode & 0o077).toBe(0);
  const postgres = await newDeployment('PostgreSQL');
  expect(await runCommand(['restore', original], postgres)).toMatchObject({ status: 0 });
  const embedded = await newDeployment('embedded');
  expect(await runCommand(['restore', await backUp(postgres)], embedded)).toMatchObject({
    status: 0,
  });
  expect(await contentsOf(await backUp(embedded))).toEqual(await contentsOf(original));

  const moved = await startServer(postgres);
  expect((await kit.fetch(moved, ada.photo.url)).status).toBe(200);
  const { quota } = await kit.call(moved, flirtsApi.send, { body: { toUser: ada.id } });
  expect(quota.remaining).toBe(2);

  const again = await runCommand(['restore', original], postgres);
  expect(again).toEqual({ status: 1, output: expect.stringContaining('has accounts already') });
});

test('a backup says when it cannot find the photos', async () => {
  const env = await newDeployment('PostgreSQL');
  await joinAs(await startServer(env), 'Ada');
  const elsewhere = await scratchFolder();
  const args = ['backup', join(elsewhere, 'backup.tar.gz')];

  expect((await runCommand(args, env)).output).not.toContain('not found');
  const { output } = await runCommand(args, { ...env, DATA_DIR: elsewhere });
  expect(output).toContain('not found, and not in this backup: 2');
});

test('a backup that is cut short is refused before anything is written', async () => {
  const file = await backUp(await newDeployment('PostgreSQL'));
  writeFileSync(file, readFileSync(file).subarray(0, -5));
  const env = await newDeployment('embedded');
  const { status, output } = await runCommand(['restore', file], env);
  expect([status, output]).toEqual([1, expect.stringContaining('cannot be read as a backup')]);
  expect(statSync(env.DATA_DIR, { throwIfNoEntry: false })).toBeUndefined();
});
