import type { Sharing } from '../../../src/types/device';
import { downloadFile } from './downloadFile';
import { showSystemBanner } from './systemBanners';

export const sharing: Sharing = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showSystemBanner({ id: 'share', title: 'Link copied', body: url });
  },
  shareFile: async file => downloadFile(file),
};
