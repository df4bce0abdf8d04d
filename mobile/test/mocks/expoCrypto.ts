jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
    randomUUID,
  };
});
