// Usage: node scripts/build-engine.mjs [output_path]
import { resolve } from 'node:path';
import { build } from 'esbuild';

const projectDirectory = resolve(import.meta.dirname, '..');

await build({
  absWorkingDir: projectDirectory,
  entryPoints: ['src/engine/main.ts'],
  outfile: resolve(process.argv[2] ?? `${projectDirectory}/build/engine.js`),
  bundle: true,
  format: 'iife',
  target: 'ios17',
  minify: true,
  logLevel: 'warning',
});
