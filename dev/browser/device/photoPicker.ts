import type { PhotoPicker } from '../../../src/types/device';

export const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { previewUri: URL.createObjectURL(file), formPart: file } : null);
      });
      input.click();
    }),
};
