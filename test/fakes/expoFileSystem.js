// Throws where expo-file-system's native code does: on a missing file, parent or write mode.
import { posix } from 'node:path';
import { disk } from './disk';

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

export const Paths = {
  document: '/document',
  cache: '/cache',
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};

function assertState(condition, message) {
  if (!condition) throw new Error(message);
}

class Entry {
  constructor(...segments) {
    this.uri = posix.join(...segments.map((segment) => segment.uri ?? segment));
    this.name = posix.basename(this.uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.directories.has(this.uri);
  }

  create() {
    assertState(!this.exists, `${this.uri} already exists`);
    disk.directories.add(this.uri);
  }

  list() {
    assertState(this.exists, `${this.uri} does not exist`);
    return [...disk.files.keys()]
      .filter((uri) => posix.dirname(uri) === this.uri)
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    disk.directories.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get size() {
    return disk.files.get(this.uri).length;
  }

  create({ intermediates } = {}) {
    assertState(!this.exists, `${this.uri} already exists`);
    if (intermediates) disk.directories.add(posix.dirname(this.uri));
    assertState(
      disk.directories.has(posix.dirname(this.uri)),
      `${this.uri} has no parent directory`
    );
    disk.performWrite(() => disk.files.set(this.uri, Buffer.alloc(0)));
  }

  delete() {
    assertState(this.exists, `${this.uri} does not exist`);
    disk.performWrite(() => disk.files.delete(this.uri));
  }

  async copy(destination) {
    destination.create();
    disk.files.set(destination.uri, disk.files.get(this.uri));
  }

  async arrayBuffer() {
    return new Uint8Array(disk.files.get(this.uri)).buffer;
  }

  open(mode) {
    assertState(this.exists, `${this.uri} does not exist`);
    const storeBytes = (bytes) => {
      const old = disk.files.get(this.uri);
      const { offset } = handle;
      disk.files.set(
        this.uri,
        Buffer.concat([old.subarray(0, offset), bytes, old.subarray(offset + bytes.length)])
      );
    };
    const handle = {
      offset: 0,
      close() {},
      readBytes: (length) =>
        new Uint8Array(disk.files.get(this.uri).subarray(handle.offset, handle.offset + length)),
      writeBytes(bytes) {
        assertState(mode === FileMode.ReadWrite, 'File opened read-only');
        disk.performWrite(
          () => storeBytes(bytes),
          () => storeBytes(bytes.subarray(0, bytes.length / 3))
        );
      },
    };
    return handle;
  }
}
