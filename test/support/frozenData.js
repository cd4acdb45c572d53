import { readdirSync, readFileSync } from 'node:fs';
import { disk } from '../fakes/disk';

/** Puts a frozen copy of stored data on the fake disk. Returns each document's data by name. */
export function loadFrozenData(formatVersion) {
  const directory = `test/fixtures/format-${formatVersion}`;
  const entries = Object.entries(JSON.parse(readFileSync(`${directory}/documents.json`, 'utf8')));
  entries.forEach(([key, envelope]) => disk.items.set(key, JSON.stringify(envelope)));
  disk.directories.add('/document/recordings');
  for (const name of readdirSync(`${directory}/recordings`)) {
    disk.files.set(`/document/recordings/${name}`, readFileSync(`${directory}/recordings/${name}`));
  }
  return Object.fromEntries(
    entries.map(([key, { data }]) => [key.replace('amberfret.', ''), data])
  );
}
