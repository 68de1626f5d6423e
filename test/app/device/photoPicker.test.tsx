import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoPicker } from '../../../src/device/photoPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

test('a cancelled picker resolves to null', async () => {
  expect(await photoPicker.pickPhoto({ cropSquare: false })).toBeNull();
});

test('the picker is given the options that convert HEIC', async () => {
  await photoPicker.pickPhoto({ cropSquare: false });
  const [options] = launchImageLibraryAsync.mock.lastCall;
  expect(options.quality).toBeLessThan(1);
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
});

test('a photo with no reported MIME type is uploaded as JPEG', async () => {
  const uri = 'file:///cache/1.jpg';
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  const photo = await photoPicker.pickPhoto({ cropSquare: true });
  expect(photo.formPart).toMatchObject({ uri, type: 'image/jpeg' });
});
