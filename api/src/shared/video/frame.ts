/** One upright video frame as packed 8-bit RGB. */
export interface Frame {
  data: Buffer;
  width: number;
  height: number;
}

export type FrameExtractor = (video: Buffer, shortSidePixels?: number) => Promise<Frame[]>;
