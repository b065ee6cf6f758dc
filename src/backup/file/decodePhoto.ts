import { toByteArray } from 'base64-js';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;

/** The decoder accepts any character, so the text is checked first. */
function isBase64(text: string): boolean {
  return text.length % 4 === 0 && !/[^A-Za-z\d+/=]|=[^=]|={3}/.test(text);
}

function hasMarkerAt(bytes: Uint8Array, index: number, marker: number): boolean {
  return bytes[index] === MARKER_PREFIX && bytes[index + 1] === marker;
}

function isCompleteJpeg(bytes: Uint8Array): boolean {
  // Some cameras append data after the end marker.
  let endIndex = bytes.length - 2;
  while (endIndex > 0 && !hasMarkerAt(bytes, endIndex, END_OF_IMAGE)) {
    endIndex--;
  }
  return hasMarkerAt(bytes, 0, START_OF_IMAGE) && endIndex > 0;
}

/** Decodes a `photoBase64` field. Returns `null` unless it holds a JPEG with its start and end. */
export function decodePhoto(value: unknown): Uint8Array | null {
  if (typeof value !== 'string') {
    return null;
  }

  // MIME encoders wrap their output in lines.
  const text = value.replace(/[\r\n]/g, '');
  const bytes = isBase64(text) ? toByteArray(text) : null;
  return bytes && isCompleteJpeg(bytes) ? bytes : null;
}
