// The recordings directory. A path is a file name in it, because iOS moves the directory on updates.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getDirectory = () => new Directory(Paths.document, 'recordings');
const getShareDirectory = () => new Directory(Paths.cache, 'shared');
const getFile = (path) => new File(getDirectory(), path);

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

function accessFile(file, mode, offset, access) {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return access(handle);
  } finally {
    handle.close();
  }
}

export const getFreeBytes = async () => Paths.availableDiskSpace;

export async function listFiles() {
  const directory = getDirectory();
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

/** 0 for a missing file. */
export async function getFileSize(path) {
  const file = getFile(path);
  return file.exists ? file.size : 0;
}

export const readBytes = async (path, offset, length) =>
  accessFile(getFile(path), FileMode.ReadOnly, offset, (handle) => handle.readBytes(length));

/** Creates the file if necessary. Bytes after the written range stay. */
export async function writeBytes(path, offset, bytes) {
  const file = getFile(path);
  if (!file.exists) file.create({ intermediates: true });
  accessFile(file, FileMode.ReadWrite, offset, (handle) => handle.writeBytes(bytes));
}

export async function deleteFile(path) {
  deleteIfPresent(getFile(path));
  deleteIfPresent(new Directory(getShareDirectory(), path));
}

/** A URI that expo-audio can play, until `release` is called. */
export const openFileUri = async (path) => ({ uri: getFile(path).uri, release() {} });

/** The share sheet shows a file's own name, so it gets a copy called `fileName`. */
export async function shareFile(path, fileName, { mimeType, UTI }) {
  const directory = new Directory(getShareDirectory(), path);
  deleteIfPresent(directory);
  directory.create({ intermediates: true });
  const copy = new File(directory, fileName);
  await getFile(path).copy(copy);
  await shareAsync(copy.uri, { mimeType, UTI });
}
