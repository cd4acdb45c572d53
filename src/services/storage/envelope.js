/** The version of all stored JSON. docs/storage.md describes the format. */
const FORMAT_VERSION = 1;

export class UnsupportedVersionError extends Error {}

export const serializeEnvelope = (data) => JSON.stringify({ version: FORMAT_VERSION, data });

export function parseEnvelope(text) {
  const { version, data } = JSON.parse(text);
  if (version > FORMAT_VERSION) {
    throw new UnsupportedVersionError(`Format version ${version} is newer than ${FORMAT_VERSION}`);
  }
  return data;
}
