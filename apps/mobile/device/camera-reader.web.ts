import { scanFromURLAsync } from 'expo-camera';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the reader behind expo-camera would fetch itself from a CDN.
void import('barcode-detector').then(({ prepareZXingModule }) =>
  prepareZXingModule({ overrides: { locateFile: () => readerUrl as unknown as string } }),
);

export const readQrCodes = (pictureUri: string): ReturnType<typeof scanFromURLAsync> =>
  scanFromURLAsync(pictureUri, ['qr']);
