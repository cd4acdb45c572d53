import { deleteFile, getFileSize, readBytes, writeBytes } from './fileStore';

/** A missing file reads as empty. */
export async function readText(path) {
  const size = await getFileSize(path);
  return size === 0 ? '' : new TextDecoder().decode(await readBytes(path, 0, size));
}

export const appendText = async (path, text) =>
  writeBytes(path, await getFileSize(path), new TextEncoder().encode(text));

export async function replaceText(path, text) {
  await deleteFile(path);
  await appendText(path, text);
}
