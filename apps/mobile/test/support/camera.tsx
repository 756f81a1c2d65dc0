import { File, Paths } from 'expo-file-system';
import { Component } from 'react';

/** Stands in for expo-camera. */
const freshCamera = () => ({
  granted: true,
  timesAsked: 0,
  /** The mounted CameraView: while there is one, the camera is held. */
  view: undefined,
  /** The text of the QR code that a still would show. */
  codeInView: undefined,
  stills: [],
});

export const camera = freshCamera();

export const resetCamera = () => void Object.assign(camera, freshCamera());

export class CameraView extends Component {
  componentDidMount() {
    camera.view = this;
  }

  componentWillUnmount() {
    camera.view = undefined;
  }

  async takePictureAsync() {
    const still = new File(Paths.cache, `still-${camera.stills.length}.jpg`);
    still.write(camera.codeInView ?? '');
    camera.stills.push(still);
    return { uri: still.uri };
  }

  render() {
    return null;
  }
}

export const Camera = {
  getCameraPermissionsAsync: async () => ({ granted: camera.granted }),
  async requestCameraPermissionsAsync() {
    camera.timesAsked++;
    return { granted: camera.granted };
  },
};

export async function scanFromURLAsync(uri: string) {
  const data = await new File(uri).text();
  return data ? [{ type: 'qr', data }] : [];
}
