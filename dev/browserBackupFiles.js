// A stand-in for the phone's files and pickers: saving and sharing download the real file, and
// picking opens the browser's file chooser. A URI is "/<area>/<file name>".
import { downloadFile } from './browserSharing.js';

const getFileName = (uri) => uri.split('/').at(-1);

function chooseFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The undo copies of each `profileName` are kept in Cache Storage, so that they survive a reload. */
export function createBrowserBackupFiles(profileName) {
  const partsByUri = new Map();
  const openUndoCache = () => caches.open(`undo:${profileName}`);

  /** Joins the parts that have been appended since the last read. */
  function getBlob(uri) {
    const parts = partsByUri.get(uri);
    if (parts.length !== 1 || !(parts[0] instanceof Blob)) partsByUri.set(uri, [new Blob(parts)]);
    return partsByUri.get(uri)[0];
  }

  function putFile(uri, blob) {
    partsByUri.set(uri, [blob]);
    return { uri, name: getFileName(uri), size: blob.size };
  }

  async function listFiles(area) {
    const cache = await openUndoCache();
    for (const request of await cache.keys()) {
      putFile(new URL(request.url).pathname, await (await cache.match(request)).blob());
    }
    return [...partsByUri.keys()]
      .filter((uri) => uri.startsWith(`/${area}/`))
      .map((uri) => putFile(uri, getBlob(uri)));
  }

  async function removeFile(uri) {
    partsByUri.delete(uri);
    await (await openUndoCache()).delete(uri);
  }

  const shareFile = async (uri) => downloadFile(new File([getBlob(uri)], getFileName(uri)));

  return {
    listFiles,
    removeFile,
    shareFile,
    createFile: async (area, name) => putFile(`/${area}/${name}`, new Blob()).uri,
    appendText: async (uri, text) => partsByUri.get(uri).push(text),
    getFileSize: async (uri) => getBlob(uri).size,
    pickDirectory: async () => '/downloads',
    copyToCache: async (uri) => putFile('/working/copy', getBlob(uri)),

    async readBytes(uri, offset, length) {
      const slice = getBlob(uri).slice(offset, offset + length);
      return new Uint8Array(await slice.arrayBuffer());
    },

    async removeFiles(area) {
      for (const { uri } of await listFiles(area)) await removeFile(uri);
    },

    async moveFile(uri, area) {
      const newUri = putFile(`/${area}/${getFileName(uri)}`, getBlob(uri)).uri;
      if (area === 'undo') await (await openUndoCache()).put(newUri, new Response(getBlob(uri)));
      partsByUri.delete(uri);
      return newUri;
    },

    async pickFile() {
      const file = await chooseFile();
      return file && putFile('/working/picked', file);
    },

    // A download cannot be read back, so the file that it was made from is read in its place.
    async saveFile(uri) {
      await shareFile(uri);
      return uri;
    },
  };
}
