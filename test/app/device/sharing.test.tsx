import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { sharing } from '../../../src/device/sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = { fileName: 'list.csv', mimeType: 'text/csv', content: '\uFEFF"Zoë"\r\n' };

test('the content is written unchanged to the cache directory', async () => {
  await sharing.shareFile(file);
  expect(writeFile).toHaveBeenCalledWith('/cache/list.csv', file.content, 'utf8');
});

test('the share sheet receives the file and may be dismissed', async () => {
  await sharing.shareFile(file);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/list.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('path and URL delimiters in the file name are replaced', async () => {
  await sharing.shareFile({ ...file, fileName: 'Yin/Yang #2 100%.csv' });
  expect(writeFile.mock.lastCall[0]).toBe('/cache/Yin-Yang-2-100-.csv');
});
