import { CLIP_FRAME_COUNT } from "@triplate/contract";
import { EncodedPacketSink, type EncodedPacket, type InputVideoTrack } from "mediabunny";

/** A frame that is not a keyframe needs the frames before it decoded. This bounds that cost at high frame rates. */
const MAX_SEQUENTIAL_FRAME_COUNT = 90;

async function listVisiblePackets(track: InputVideoTrack): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets(undefined, undefined, { metadataOnly: true })) {
    if (packet.timestamp >= 0) packets.push(packet);
  }
  return packets.sort((a, b) => a.timestamp - b.timestamp);
}

function pickEvenlySpacedPackets(packets: EncodedPacket[]): EncodedPacket[] {
  const step = packets.length / CLIP_FRAME_COUNT;
  return Array.from({ length: CLIP_FRAME_COUNT }, (_, index) => packets[Math.floor(index * step)]!);
}

function findNearestPacket(packets: EncodedPacket[], timestamp: number): EncodedPacket | undefined {
  return packets.toSorted((a, b) => Math.abs(a.timestamp - timestamp) - Math.abs(b.timestamp - timestamp))[0];
}

/** Selects evenly spaced frames, or their nearest keyframes if those are distinct, which decode much faster. */
export async function selectPackets(track: InputVideoTrack): Promise<EncodedPacket[]> {
  const packets = await listVisiblePackets(track);
  if (packets.length < CLIP_FRAME_COUNT) {
    throw new Error(`Video must have at least ${CLIP_FRAME_COUNT} frames, got ${packets.length}.`);
  }

  const keyframes = packets.filter(packet => packet.type === "key");
  const nearestKeyframes = new Set(
    pickEvenlySpacedPackets(packets).flatMap(({ timestamp }) => findNearestPacket(keyframes, timestamp) ?? []),
  );
  if (nearestKeyframes.size === CLIP_FRAME_COUNT) return [...nearestKeyframes];
  return pickEvenlySpacedPackets(packets.slice(0, MAX_SEQUENTIAL_FRAME_COUNT));
}
