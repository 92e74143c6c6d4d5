import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: async () => ({ uri: 'print/random.pdf' }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function MockFile(...segments) {
    this.uri = segments.join('/');
  }
  Object.assign(MockFile.prototype, { write: jest.fn(), move: jest.fn() });
  return { File: MockFile, Paths: { cache: 'cache' } };
});

test('a cancelled image picker gives null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickImage()).toBeNull();
});

test('the image picker asks iOS for JPEG in place of HEIC', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///photo.jpg' }] });

  await files.pickImage();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('a picked CSV file has its name and size', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a', name: 'draw.csv', size: 90 }],
  });

  expect(await files.pickCsv()).toMatchObject({ name: 'draw.csv', size: 90 });
});

test('a PDF is shared under the given name', async () => {
  await files.sharePdf('<p>Receipt</p>', 'Receipt-1001.pdf');

  expect(shareAsync).toHaveBeenLastCalledWith('cache/Receipt-1001.pdf', expect.anything());
});

test('a shared CSV file starts with one byte order mark', async () => {
  await files.shareCsv('\uFEFFChild', 'first.csv');
  await files.shareCsv('Child', 'second.csv');

  expect(File.prototype.write.mock.calls).toEqual([['\uFEFFChild'], ['\uFEFFChild']]);
});
