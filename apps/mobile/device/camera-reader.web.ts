import { scanFromURLAsync } from 'expo-camera';

export const readQrCodes = (pictureUri: string): ReturnType<typeof scanFromURLAsync> =>
  scanFromURLAsync(pictureUri, ['qr']);
