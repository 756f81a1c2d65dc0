import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, the reader behind expo-camera would fetch itself from a CDN.
void import('barcode-detector').then(({ prepareZXingModule }) =>
  prepareZXingModule({ overrides: { locateFile: () => readerUrl as unknown as string } }),
);

// expo-camera mirrors any camera that does not say it faces back, and mirrored print cannot be read.
document.head.appendChild(document.createElement('style')).textContent = 'video { transform: none !important }';
