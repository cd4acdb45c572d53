// Compiles the open-source Vorbis encoder from WebAssembly to JavaScript, since Hermes has no
// WebAssembly. npm runs this after an install.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const resolvePath = (specifier) => fileURLToPath(import.meta.resolve(specifier));
const outputDirectory = resolvePath('../adapters/encoder/generated');
const outputPath = `${outputDirectory}/vorbis.js`;

mkdirSync(outputDirectory, { recursive: true });
execFileSync(process.execPath, [
  resolvePath('binaryen/bin/wasm2js'),
  resolvePath('wasm-media-encoders/wasm/ogg.wasm'),
  ...['-O2', '--all-features', '--emscripten', '--output', outputPath],
]);

// Double precision is as good for the encoder, and without the rounding calls Hermes is faster.
const source = readFileSync(outputPath, 'utf8').replaceAll('Math_fround(', '(');
writeFileSync(outputPath, `export ${source}`);
