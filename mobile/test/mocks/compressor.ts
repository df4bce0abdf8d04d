import { File, Paths } from "expo-file-system";

let outputCount = 0;

export function writeCompressedFile(byteCount) {
  const file = new File(Paths.cache, `compressed-${outputCount++}.mp4`);
  file.write(new Uint8Array(byteCount));
  return file.uri;
}

export const mockCompress = jest.fn();

async function mockGetVideoMetaData(uri) {
  return { duration: Number(await new File(uri).text()) / 1000 };
}

jest.mock("react-native-compressor", () => ({
  Video: { compress: mockCompress },
  getVideoMetaData: mockGetVideoMetaData,
}));

beforeEach(() => {
  mockCompress.mockReset().mockImplementation(async () => writeCompressedFile(1024));
});
