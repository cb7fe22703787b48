/** Stands in for the share sheet in a browser, where the file is downloaded. */
export const downloadFileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async deleteFiles() {},
};
