import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';

export async function pickDocument(): Promise<DocumentPickerAsset | undefined> {
  // Any type, because Android providers often report JSON as octet-stream.
  const { assets } = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: true,
    base64: false,
  });
  return assets?.[0];
}
