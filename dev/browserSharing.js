// Stand-ins for the share sheet and the cache directory: sharing downloads the real file.

function downloadFile(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

export async function shareText({ text }) {
  downloadFile(new File([text], 'dockslip-packet.txt', { type: 'text/plain' }));
  return true;
}

const fileByUri = new Map();

export const exportFiles = {
  async writeFile(fileName, text) {
    fileByUri.set(fileName, new File([text], fileName, { type: 'text/csv' }));
    return fileName;
  },
  shareFile: async (uri) => downloadFile(fileByUri.get(uri)),
  removeFiles: async () => fileByUri.clear(),
};
