import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getDevice } from './currentDevice';

export const MAX_PHOTO_BYTES = 400_000;

/** Tried in order. Quality gives way before size, because small print needs the pixels. */
const ENCODINGS = [
  { longSide: 2000, compress: 0.7 },
  { longSide: 2000, compress: 0.5 },
  { longSide: 1600, compress: 0.5 },
  { longSide: 1280, compress: 0.4 },
  { longSide: 800, compress: 0.3 },
];

/**
 * Re-encodes a photo as a JPEG of at most `MAX_PHOTO_BYTES`, and returns its URI.
 * @param {{ uri: string, width: number, height: number }} photo
 */
export async function shrinkPhoto({ uri, width, height }) {
  let result;
  for (const { longSide, compress } of ENCODINGS) {
    const size =
      width >= height ? { width: Math.min(width, longSide) } : { height: Math.min(height, longSide) };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    result = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    if ((await getDevice().files.getByteCount(result.uri)) <= MAX_PHOTO_BYTES) break;
  }
  return result.uri;
}

/** The photo that the user picks from the gallery, or null. The system's picker needs no permission. */
export async function pickGalleryPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : assets[0];
}
