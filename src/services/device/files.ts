import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FilesAdapter, PickedFile } from './Device';

const IMAGE_QUALITY = 0.9;

const BYTE_ORDER_MARK = '\uFEFF';

function createPickedFile(uri: string, name: string, type: string, size?: number): PickedFile {
  return {
    name,
    size,
    uri,
    createFormData() {
      const formData = new FormData();
      // React Native's FormData reads the file at `uri`; the DOM's type allows only a Blob.
      formData.append('file', { uri, name, type } as unknown as Blob);
      return formData;
    },
  };
}

export const files: FilesAdapter = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: IMAGE_QUALITY,
      // iOS otherwise returns a camera photo as HEIC, which the server cannot decode.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    const { uri, fileName, mimeType = 'image/jpeg', fileSize } = asset;
    return createPickedFile(uri, fileName ?? 'photo.jpg', mimeType, fileSize);
  },

  async pickCsv() {
    // Android's file providers disagree on the MIME type of CSV, so the picker shows every file.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.name, 'text/csv', asset.size) : null;
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareCsv(content, fileName) {
    const file = new File(Paths.cache, fileName);
    // Decoding a response can remove its byte order mark, without which Excel misreads UTF-8.
    await file.write(content.startsWith(BYTE_ORDER_MARK) ? content : BYTE_ORDER_MARK + content);
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
};
