import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

export type LotDraw = { tiedIds: string[]; drawnId: string };

const hashText = (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

/** The text whose hash picks one of the sorted ids. See docs/voting-methods.md. */
export function formatLotInput(seed: string, tiedIds: string[]): string {
  return [seed, ...[...tiedIds].sort()].join(':');
}

async function verifyDraw(seed: string, { tiedIds, drawnId }: LotDraw): Promise<boolean> {
  const digest = await hashText(formatLotInput(seed, tiedIds));
  const index = Number(BigInt(`0x${digest}`) % BigInt(tiedIds.length));
  return [...tiedIds].sort()[index] === drawnId;
}

/** Repeats the server's work on purpose, so that a member need not trust it. */
export async function verifyLots(seed: string, seedHash: string, draws: LotDraw[]) {
  const matches = await Promise.all(draws.map((draw) => verifyDraw(seed, draw)));
  return (await hashText(seed)) === seedHash && matches.every(Boolean);
}
