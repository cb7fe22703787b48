import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const fileSharer = {
  /**
   * Opens the share sheet with `content` as a file. The file outlives the call, because on Android
   * the receiving app can read it after the sheet has closed.
   */
  async shareFile({ fileName, mimeType, content, title }) {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: title });
  },

  /** Deletes every file that `shareFile` wrote. */
  async deleteFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
