import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../types/device';

/** `fileName` can derive from an event title, and must be valid in a path and in a file URL. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\w.-]+/g, '-');
}

export const sharing: Sharing = {
  async shareLink({ title, url }) {
    await Share.open({ message: title, subject: title, url, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, content }) {
    // The cache is the only private directory that the library's Android file provider exposes.
    // The file is not deleted, because the receiving app may read it after `open` resolves.
    const filePath = `${CachesDirectoryPath}/${sanitizeFileName(fileName)}`;
    await writeFile(filePath, content, 'utf8');
    await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
  },
};
