import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Platform } from 'react-native';

export async function pickDocument(): Promise<DocumentPickerAsset | undefined> {
  const { assets } = await getDocumentAsync({
    // Any type, because Android providers often report JSON as octet-stream.
    type: '*/*',
    // The iOS picker always makes a copy of its own, and would hide where by making a second.
    copyToCacheDirectory: Platform.OS !== 'ios',
    base64: false,
  });
  return assets?.[0];
}
