import { ApiError, MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_MEGAPIXELS } from '@car-wash/domain';
import sharp from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const THUMBNAIL_SHORT_EDGE_PIXELS = 360;
const JPEG_QUALITY = 85;

export interface ProcessedPhoto {
  image: Buffer;
  thumbnail: Buffer;
}

function throwNotAnImage(reason: string): never {
  throw new ApiError(415, { code: 'not_an_image', message: `The body is not a JPEG, PNG or WebP image: ${reason}` });
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
async function assertAcceptedImage(original: Buffer): Promise<void> {
  if (original.length === 0) throwNotAnImage('byteCount=0');
  const { format, width, height } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch((error: Error) => throwNotAnImage(error.message));
  if (!ACCEPTED_FORMATS.includes(format)) throwNotAnImage(`format=${format}`);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    const message = `width=${width} by height=${height} exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`;
    throw new ApiError(413, { code: 'photo_too_many_pixels', message });
  }
}

/** Applies the EXIF orientation and re-encodes as JPEG. sharp writes no metadata, which removes the GPS position. */
function encodeJpeg(source: Buffer, edgePixels: number, fit: 'inside' | 'outside'): Promise<Buffer> {
  return sharp(source, { autoOrient: true, failOn: 'error' })
    .resize(edgePixels, edgePixels, { fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

export async function processPhoto(original: Buffer): Promise<ProcessedPhoto> {
  await assertAcceptedImage(original);
  const image = await encodeJpeg(original, MAX_PHOTO_EDGE_PIXELS, 'inside').catch((error: Error) =>
    throwNotAnImage(error.message),
  );
  return { image, thumbnail: await encodeJpeg(image, THUMBNAIL_SHORT_EDGE_PIXELS, 'outside') };
}
