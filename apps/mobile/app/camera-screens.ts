// One lazy import for both. Code that two lazy imports share would be loaded at start-up.
export { MagnifierScreen } from './magnifier/MagnifierScreen';
export { QrScanScreen } from './qr/QrScanScreen';
