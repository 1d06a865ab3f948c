import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

const MAX_EDGE_PIXELS = 1200;
const JPEG_QUALITY = 0.85;

export type PhotoPickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' | 'unreadable' };

/** Always re-encodes, because the server cannot decode the HEIC files that phones store. */
async function saveAsJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return file.uri;
}

/** Opens the system's photo picker and returns the local URI of a downscaled JPEG copy. */
export async function pickPhoto(): Promise<PhotoPickResult> {
  const permission = await requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
    return assets?.[0] ? { status: 'picked', uri: await saveAsJpeg(assets[0]) } : { status: 'cancelled' };
  } catch {
    return { status: 'unreadable' };
  }
}
