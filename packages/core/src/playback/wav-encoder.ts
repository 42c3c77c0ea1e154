const HEADER_BYTE_COUNT = 44;
const CHUNK_HEADER_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_CODE = 1;
const CHANNEL_COUNT = 1;
const BITS_PER_SAMPLE = 16;

/** Returns a mono 16-bit WAV file. `samples` are copied as bytes: every phone is little-endian. */
export function encodeWav(samples: Int16Array, sampleRateHz: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    bytes.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - CHUNK_HEADER_BYTE_COUNT, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  header.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  header.setUint16(20, PCM_FORMAT_CODE, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRateHz, true);
  header.setUint32(28, sampleRateHz * samples.BYTES_PER_ELEMENT, true);
  header.setUint16(32, samples.BYTES_PER_ELEMENT, true);
  header.setUint16(34, BITS_PER_SAMPLE, true);
  writeTag(36, 'data');
  header.setUint32(40, samples.byteLength, true);
  bytes.set(
    new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
    HEADER_BYTE_COUNT,
  );
  return bytes;
}
