import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import type { PhotoPicker } from '../types/device';

const JPEG_QUALITY = 0.85;

/** Uses the system picker, which needs no permission. */
export const photoPicker: PhotoPicker = {
  async pickPhoto({ cropSquare }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: cropSquare,
      aspect: [1, 1],
      // The server cannot decode HEIC. Android converts it to JPEG when `quality` is below 1, and
      // iOS does in `Compatible` mode.
      quality: JPEG_QUALITY,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      previewUri: asset.uri,
      formPart: { uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' },
    };
  },
};
