// The browser's origin private file system, with the same functions as fileStore.js.
import { createTaskQueue } from '../../utils/createTaskQueue';

// Only a worker can write in place. On the main thread, each write would copy the whole file.
const WRITER_SOURCE = `
  onmessage = async ({ data: { path, offset, bytes } }) => {
    let access;
    let failure = null;
    try {
      const directory = await navigator.storage.getDirectory();
      const handle = await directory.getFileHandle(path, { create: true });
      access = await handle.createSyncAccessHandle();
      if (access.write(bytes, { at: offset }) < bytes.length) failure = 'short write';
    } catch (error) {
      failure = String(error);
    }
    access?.close();
    postMessage(failure);
  };`;
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

const enqueueWrite = createTaskQueue();
let writer = null;

function startWriter() {
  // Without this, the browser may evict recordings when the disk fills.
  navigator.storage.persist();
  return new Worker(URL.createObjectURL(new Blob([WRITER_SOURCE], { type: 'text/javascript' })));
}

async function getFile(path) {
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(path);
  return handle.getFile();
}

function ignoreMissingFile(error) {
  if (error.name !== 'NotFoundError') throw error;
}

export async function getFreeBytes() {
  const { quota, usage } = await navigator.storage.estimate();
  return quota - usage;
}

export async function listFiles() {
  const directory = await navigator.storage.getDirectory();
  return Array.fromAsync(directory.keys());
}

export async function getFileSize(path) {
  const file = await getFile(path).catch(ignoreMissingFile);
  return file?.size ?? 0;
}

export async function readBytes(path, offset, length) {
  const file = await getFile(path);
  return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
}

export function writeBytes(path, offset, bytes) {
  writer ??= startWriter();
  return enqueueWrite(async () => {
    const { data: failure } = await new Promise((resolve) => {
      writer.onmessage = resolve;
      writer.postMessage({ path, offset, bytes });
    });
    if (failure) throw new Error(`Write to "${path}" at offset ${offset} failed: ${failure}`);
  });
}

export async function deleteFile(path) {
  const directory = await navigator.storage.getDirectory();
  await directory.removeEntry(path).catch(ignoreMissingFile);
}

export async function openFileUri(path) {
  const uri = URL.createObjectURL(await getFile(path));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

/** A browser downloads the file, since expo-sharing can share only links there. */
export async function shareFile(path, fileName) {
  const { uri, release } = await openFileUri(path);
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  setTimeout(release, DOWNLOAD_URL_LIFETIME_MS);
}
