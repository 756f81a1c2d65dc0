import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'gallery' | 'camera';

// Sharp on any portrait, and small enough for a family's photos to fit Android's 25 MB backup.
const SIDE = 720;
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] };

/** Encoding the pixels anew leaves every tag behind, the location too. */
async function squareJpeg(uri: string): Promise<Uint8Array> {
  // Measured once it is upright: the picker's own size can be that of the picture lying on its side.
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const [originX, originY] = [Math.floor((width - side) / 2), Math.floor((height - side) / 2)];
  const square = await context
    .crop({ originX, originY, width: side, height: side })
    .resize({ width: Math.min(side, SIDE), height: Math.min(side, SIDE) })
    .renderAsync();
  const { base64 } = await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
  if (!base64) throw new Error('The photo could not be encoded');
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
}

/** A square JPEG. The gallery is the system's own picker, which needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<Uint8Array | 'cancelled' | 'refused'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'refused';
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const picked = (await launch(OPTIONS)).assets?.[0];
  return picked ? squareJpeg(picked.uri) : 'cancelled';
}
