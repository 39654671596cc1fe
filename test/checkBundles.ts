import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_STAFF } from '@loquat/dev/demo/staff';

const BUNDLE_DIRECTORIES = ['dist/server', 'client/dist/web', 'client/dist/native'];

/** String literals survive minification, so each one reveals the file that it comes from. */
const MARKERS_BY_SOURCE_PATH = {
  'dev/demo/staff.ts': DEMO_STAFF.map(({ phone }) => phone.replace('+86', '')),
  'dev/demo/demoClinic.ts': ['Riverside Clinic'],
  'dev/database.ts': ['loquat_dev'],
  'dev/fakeSenders.ts': ['${medium} to ${to}'],
  'dev/app/localNotifier.ts': ['New stock alert.'],
  'test/standIn/pgliteDatabase.ts': ['@electric-sql/pglite'],
};

function listScripts(directory) {
  const fileNames = readdirSync(directory, { recursive: true });
  const scriptNames = fileNames.filter((name) => name.endsWith('.js'));
  if (scriptNames.length === 0) throw new Error(`${directory} holds no .js file`);
  return scriptNames.map((name) => path.join(directory, name));
}

const containsText = (filePath, text) => readFileSync(filePath, 'utf8').includes(text);
const bundlePaths = BUNDLE_DIRECTORIES.flatMap(listScripts);

for (const [sourcePath, markers] of Object.entries(MARKERS_BY_SOURCE_PATH)) {
  for (const marker of markers) {
    if (!containsText(sourcePath, marker)) throw new Error(`${sourcePath} lacks "${marker}"`);
    const bundlePath = bundlePaths.find((filePath) => containsText(filePath, marker));
    if (bundlePath) throw new Error(`${bundlePath} contains "${marker}" from ${sourcePath}`);
  }
}
console.log(`No test login or stand-in in ${bundlePaths.length} bundles.`);
