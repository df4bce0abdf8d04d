function mapChannels(hexColor: string, mapChannel: (channel: number, index: number) => number): string {
  const bytes = Buffer.from(hexColor.slice(1), "hex");
  const mappedBytes = bytes.map((byte, index) => Math.round(mapChannel(byte / 255, index) * 255));
  return `#${Buffer.from(mappedBytes).toString("hex")}`;
}

/** Darkens a #rrggbb color. Gray shadows make food look dull, so this raises saturation and reduces blue the most. */
export function darkenColor(hexColor: string, amount: number): string {
  return mapChannels(
    hexColor,
    (channel, index) => channel ** (1 + amount * 2.4) * (1 - amount * (0.42 + index * 0.14)),
  );
}

export function lightenColor(hexColor: string, amount: number): string {
  return mapChannels(hexColor, channel => channel ** (1 - amount));
}
