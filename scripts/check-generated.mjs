/** Fails when the committed OpenAPI file or the client generated from it is out of date. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function readGeneratedFiles() {
  const clientFiles = readdirSync('src/api/generated', {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
  return ['server/openapi.json', ...clientFiles.sort()]
    .map(path => readFileSync(path, 'utf8'))
    .join();
}

const previousContent = readGeneratedFiles();
execSync('npm run --silent generate:api', {
  stdio: ['ignore', 'ignore', 'inherit'],
});
if (readGeneratedFiles() !== previousContent) {
  console.error(
    'server/openapi.json or src/api/generated was out of date. It is regenerated; commit it.',
  );
  process.exit(1);
}
console.log('The OpenAPI file and the generated client are current.');
