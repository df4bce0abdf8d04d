const BOX_HEADER_BYTES = 8;
/** A box whose size field is 1 has its real size in 64 bits after the header. */
const EXTENDED_BOX_HEADER_BYTES = 16;

/** True if a media data box ends after the end of the file. mediabunny reads such a file as a valid, shorter video. */
export function isTruncatedMp4(file: Buffer): boolean {
  let offset = 0;
  while (offset + EXTENDED_BOX_HEADER_BYTES <= file.length) {
    const sizeField = file.readUInt32BE(offset);
    const boxType = file.toString("latin1", offset + 4, offset + BOX_HEADER_BYTES);
    const boxSize = sizeField === 1 ? Number(file.readBigUInt64BE(offset + BOX_HEADER_BYTES)) : sizeField;
    // Size 0 means that the box extends to the end of the file.
    if (boxSize < BOX_HEADER_BYTES) return false;
    offset += boxSize;
    if (boxType === "mdat" && offset > file.length) return true;
  }
  return false;
}
