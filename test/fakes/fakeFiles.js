import { createHash } from 'node:crypto';
import { createFakeRepository } from './fakeRepository.js';

export const hashText = async (text) => createHash('sha256').update(text).digest('hex');

const getFileName = (uri) => uri.split('/').at(-1);

/**
 * The `backupFiles` interface over a Map from "<area>/<file name>" to bytes. The user picks the
 * directory "saved", and the file that was last given to `offerFile`.
 */
export function createFakeBackupFiles() {
  const bytesByUri = new Map();
  let offeredBytes = null;

  const describeFile = (uri) => ({ uri, name: getFileName(uri), size: bytesByUri.get(uri).length });
  const listUris = (area) => [...bytesByUri.keys()].filter((uri) => uri.startsWith(`${area}/`));

  function putFile(uri, bytes) {
    bytesByUri.set(uri, bytes);
    return describeFile(uri);
  }

  const copyFile = (uri, area) => putFile(`${area}/${getFileName(uri)}`, bytesByUri.get(uri));

  return {
    bytesByUri,
    listUris,
    offerFile(content) {
      offeredBytes = Buffer.from(content);
    },

    createFile: async (area, name) => putFile(`${area}/${name}`, Buffer.alloc(0)).uri,
    async appendText(uri, text) {
      putFile(uri, Buffer.concat([bytesByUri.get(uri), Buffer.from(text)]));
    },
    readBytes: async (uri, offset, length) => bytesByUri.get(uri).subarray(offset, offset + length),
    getFileSize: async (uri) => describeFile(uri).size,
    listFiles: async (area) => listUris(area).map(describeFile),
    removeFile: async (uri) => bytesByUri.delete(uri),
    removeFiles: async (area) => listUris(area).forEach((uri) => bytesByUri.delete(uri)),
    async moveFile(uri, area) {
      const copy = copyFile(uri, area);
      bytesByUri.delete(uri);
      return copy.uri;
    },
    copyToCache: async (uri) => copyFile(uri, 'working'),
    pickFile: async () => offeredBytes && putFile('working/picked', offeredBytes),
    pickDirectory: async () => 'saved',
    saveFile: async (uri, directoryUri) => copyFile(uri, directoryUri).uri,
    shareFile: async (uri) => copyFile(uri, 'sent'),
  };
}

/** The file dependencies of a repository that has no file, and so is never swapped. */
export function createFakeFileDependencies(createRepository = createFakeRepository) {
  return {
    hashText,
    backupFiles: createFakeBackupFiles(),
    databaseFiles: {
      buildStagingDatabase(task) {
        const staging = createRepository();
        // sql.js frees a database's memory only when it is closed.
        return task(staging).finally(() => staging.closeDatabase?.());
      },
      removeStagingDatabase: async () => {},
      removeOtherDatabases: async () => {},
      listDamagedFiles: async () => [],
    },
  };
}
