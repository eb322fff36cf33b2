import type { Offer } from "./offers";

// A stored format: groups of offers that share an issue and a rank, as little-endian 32-bit words.
// A group is its station, from, to, writtenAt, rank and count × 2 + stated, and then a part and a value for each offer.
const [GROUP_BYTES, OFFER_BYTES] = [24, 8];

export function pack(offers: Offer[]) {
  const startsGroup = ({ issue, rank }: Offer, at: number) =>
    issue !== offers[at - 1]?.issue || rank !== offers[at - 1]?.rank;
  const bytes = Buffer.allocUnsafe(offers.filter(startsGroup).length * GROUP_BYTES + offers.length * OFFER_BYTES);
  let [end, countAt] = [0, 0];
  offers.forEach((offer, at) => {
    if (startsGroup(offer, at)) {
      const { station, from, to, writtenAt, stated } = offer.issue;
      end = bytes.writeInt32LE(station, end);
      end = bytes.writeInt32LE(from, end);
      end = bytes.writeInt32LE(to, end);
      end = bytes.writeUInt32LE(writtenAt, end);
      countAt = bytes.writeInt32LE(offer.rank, end);
      end = bytes.writeInt32LE(Number(stated), countAt);
    }
    bytes.writeInt32LE(bytes.readInt32LE(countAt) + 2, countAt);
    end = bytes.writeInt32LE(offer.part, end);
    end = bytes.writeFloatLE(offer.value, end);
  });
  return bytes;
}

export function unpack(bytes: Buffer) {
  const offers: Offer[] = [];
  for (let at = 0; at < bytes.length;) {
    const [rank, counted] = [bytes.readInt32LE(at + 16), bytes.readInt32LE(at + 20)];
    const issue = {
      from: bytes.readInt32LE(at + 4),
      to: bytes.readInt32LE(at + 8),
      stated: counted % 2 === 1,
      station: bytes.readInt32LE(at),
      writtenAt: bytes.readUInt32LE(at + 12),
    };
    at += GROUP_BYTES;
    for (let left = counted >> 1; left > 0; left--, at += OFFER_BYTES) {
      offers.push({ part: bytes.readInt32LE(at), value: bytes.readFloatLE(at + 4), rank, issue });
    }
  }
  return offers;
}
