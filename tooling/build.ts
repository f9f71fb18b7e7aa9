/** Makes dist/: the server as one file, with the towns and the app's web build beside it. */
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import root from '../package.json' with { type: 'json' };
import { GAZETTEER_FILE } from '../apps/server/src/features/places/gazetteer';
import { APP_FOLDER, expo } from './expo';
import { filesUnder, makeIfStale } from './stale';
import ensureTowns from './towns/ensure';

const SHARED_INPUTS = ['packages/core/src', 'package-lock.json', 'tooling/build.ts'];
const APP_INPUTS = ['src', 'assets', 'public', 'index.ts', 'app.config.ts', 'metro.config.js'];
const WEB_EXPORT = `${APP_FOLDER}/dist/web`;

function precompress(file: string): void {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
}

async function buildWebApp(): Promise<void> {
  await expo(['export', '--platform', 'web', '--output-dir', 'dist/web']);
  rmSync('dist/web', { recursive: true, force: true });
  cpSync(WEB_EXPORT, 'dist/web', { recursive: true });
  filesUnder('dist/web')
    .filter((file) => /\.(js|css|html|ttf)$/.test(file))
    .forEach(precompress);
}

async function buildServer(): Promise<void> {
  cpSync(fileURLToPath(GAZETTEER_FILE), 'dist/towns.bin');
  await build({
    entryPoints: ['apps/server/src/cli/main.ts'],
    outfile: 'dist/cli.js',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // These load native code or WebAssembly from their own folders.
    external: Object.keys(root.dependencies),
    banner: {
      js: [
        "import { createRequire as requireFrom } from 'node:module';",
        'const require = requireFrom(import.meta.url);',
      ].join('\n'),
    },
  });
}

ensureTowns();
await makeIfStale('dist/cli.js', ['apps/server/src', ...SHARED_INPUTS], buildServer);
await makeIfStale(
  'dist/web',
  [...APP_INPUTS.map((input) => `${APP_FOLDER}/${input}`), ...SHARED_INPUTS],
  buildWebApp,
);
