import { expo } from './expo';

// Compiling to bytecode proves that Hermes accepts the code, but for Linux it ships only on x86-64.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

await expo([
  ...'export --platform ios --platform android --output-dir dist/phones'.split(' '),
  ...(hasCompiler ? [] : ['--no-bytecode']),
]);
