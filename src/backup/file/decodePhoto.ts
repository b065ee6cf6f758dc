const START_OF_IMAGE = '\xff\xd8';
const END_OF_IMAGE = '\xff\xd9';

/** Returns one character per byte, or `null` if `text` is not base64. */
function decodeBase64(text: string): string | null {
  try {
    return atob(text);
  } catch {
    return null;
  }
}

/** Decodes a `photoBase64` field. Returns `null` unless it holds a JPEG with its start and end. */
export function decodePhoto(value: unknown): Uint8Array | null {
  const binary = typeof value === 'string' ? decodeBase64(value) : null;
  // Some cameras append data after the end marker.
  if (!binary?.startsWith(START_OF_IMAGE) || !binary.includes(END_OF_IMAGE)) {
    return null;
  }

  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}
