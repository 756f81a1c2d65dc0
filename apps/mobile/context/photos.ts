import { sweepPhotos } from '@/data/photos/sweep';
import { photoFiles } from '@/device/photo-files';
import { reportFault } from './faults';
import { store } from './records';

export function startPhotoSweep(): () => void {
  sweepPhotos(store, photoFiles).catch((error: unknown) => reportFault('photo-failed', error));
  return () => undefined;
}
