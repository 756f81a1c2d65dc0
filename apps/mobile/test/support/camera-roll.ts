import { Buffer } from 'node:buffer';

/** Stands in for expo-image-picker and expo-image-manipulator. A picture is only its size here, and so is its JPEG. */
type Size = { width: number; height: number };

const freshRoll = () => ({
  cameraAllowed: true,
  /** What the user picks next. Nothing when they cancel. */
  picture: { width: 3024, height: 4032 } as Size | 'damaged' | undefined,
});

export const cameraRoll = freshRoll();
export const resetCameraRoll = () => Object.assign(cameraRoll, freshRoll());

const launch = async () =>
  cameraRoll.picture
    ? { canceled: false, assets: [{ uri: 'file:///cache/picked.heic' }] }
    : { canceled: true, assets: null };

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({ granted: cameraRoll.cameraAllowed }),
  launchImageLibraryAsync: launch,
  launchCameraAsync: () => (cameraRoll.cameraAllowed ? launch() : Promise.reject(new Error('Missing permission'))),
};

function manipulate() {
  let image = cameraRoll.picture;
  const context = {
    crop({ originX, originY, width, height }) {
      if (originX + width > image.width || originY + height > image.height) throw new Error('Invalid crop');
      image = { width, height, originX, originY };
      return context;
    },
    resize(size: Size) {
      image = { ...image, ...size };
      return context;
    },
    async renderAsync() {
      if (image === 'damaged') throw new Error('Could not load the image');
      const saveAsync = async ({ format }) => ({
        base64: Buffer.from(JSON.stringify({ ...image, format })).toString('base64'),
      });
      return { ...image, saveAsync };
    },
  };
  return context;
}

export const imageManipulator = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
