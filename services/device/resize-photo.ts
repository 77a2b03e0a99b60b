import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Writes an upright JPEG copy of `sourceUri` to the cache directory and resolves to its URI. Never enlarges. */
export async function resizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Loading applies the EXIF orientation, so only the rendered image tells which edge is the long one.
  const uprightImage = await context.renderAsync();
  const { width, height } = uprightImage;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const resizedImage = await context.renderAsync();
  try {
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    for (const nativeObject of [uprightImage, resizedImage, context]) nativeObject.release();
  }
}
