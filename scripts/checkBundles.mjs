// Fails if a bundle exported to the directory in the first argument holds code from dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const outputDirectory = process.argv[2];
const sources = readdirSync(outputDirectory, { recursive: true })
  .filter((path) => path.endsWith('.map'))
  .flatMap((path) => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8')).sources);
const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source));

if (!sources.includes('/App.js'))
  throw new Error(`No source map in ${outputDirectory} lists /App.js`);
if (forbiddenSources.length > 0)
  throw new Error(`Bundled by mistake: ${forbiddenSources.join(', ')}`);
console.log(`${outputDirectory}: none of ${sources.length} bundled modules is from dev/ or test/`);
