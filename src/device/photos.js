import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getDevice } from './currentDevice';

const MAX_PHOTO_BYTES = 400_000;

/** Tried in order. Quality gives way before size, because small print needs the pixels. */
const ENCODINGS = [
  { longSide: 2000, compress: 0.7 },
  { longSide: 2000, compress: 0.5 },
  { longSide: 1600, compress: 0.5 },
  { longSide: 1280, compress: 0.4 },
  { longSide: 800, compress: 0.3 },
];

async function encodeJpeg(uri, size, compress) {
  const context = ImageManipulator.manipulate(uri).resize(size);
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  // Each holds a native bitmap, which would otherwise stay until a garbage collection.
  context.release();
  image.release();
  return saved.uri;
}

/**
 * Re-encodes a photo as a JPEG of at most `MAX_PHOTO_BYTES`, and returns its URI.
 * @param {{ uri: string, width: number, height: number }} photo
 */
export async function shrinkPhoto({ uri, width, height }) {
  let shrunkUri;
  for (const { longSide, compress } of ENCODINGS) {
    const size =
      width >= height ? { width: Math.min(width, longSide) } : { height: Math.min(height, longSide) };
    shrunkUri = await encodeJpeg(uri, size, compress);
    if ((await getDevice().files.getByteCount(shrunkUri)) <= MAX_PHOTO_BYTES) break;
  }
  return shrunkUri;
}

/** The photo that the user picks from the gallery, or null. The system's picker needs no permission. */
export async function pickGalleryPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : assets[0];
}
