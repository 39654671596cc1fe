import { cp, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = '../dist/server';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['index.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Bundled CommonJS dependencies call require(), which an ES module lacks.
  banner: {
    js: "import { createRequire as createBundleRequire } from 'node:module'; const require = createBundleRequire(import.meta.url);",
  },
});
await cp('../server/src/shared/templates', OUTPUT_DIRECTORY, {
  recursive: true,
  filter: (source) => !source.endsWith('.ts'),
});
