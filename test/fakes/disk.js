/** The storage behind the file system and AsyncStorage fakes, with fault injection. */
export const disk = {
  files: new Map(),
  directories: new Set(),
  items: new Map(),

  reset() {
    [disk.files, disk.directories, disk.items].forEach((collection) => collection.clear());
    Object.assign(disk, { freeBytes: 1e9, unreadableKey: null });
    disk.injectFault(null);
  },

  /** From now on, write number `index` fails. With `isKill`, it is cut short and none follows. */
  injectFault(fault) {
    Object.assign(disk, { fault, writeCount: 0 });
  },

  performWrite(writeWhole, writePart = () => {}) {
    const index = disk.writeCount++;
    const { fault } = disk;
    if (index === fault?.index && fault.isKill) writePart();
    if (index === fault?.index || (fault?.isKill && index > fault.index)) {
      throw new Error(`Injected failure of write ${index}`);
    }
    writeWhole();
  },
};
