// Stand-ins for the share sheet and the cache directory: sharing downloads the real file.

export function downloadFile(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

export async function shareText({ text }) {
  downloadFile(new File([text], 'dockslip-packet.txt', { type: 'text/plain' }));
  return true;
}

const chunksByUri = new Map();

export const exportFiles = {
  async createFile(fileName) {
    chunksByUri.set(fileName, []);
    return fileName;
  },
  appendText: async (uri, text) => chunksByUri.get(uri).push(text),
  shareFile: async (uri) => downloadFile(new File(chunksByUri.get(uri), uri, { type: 'text/csv' })),
  removeFiles: async () => chunksByUri.clear(),
};
