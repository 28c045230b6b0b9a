// SEED and RUNS choose which stories are played and how many, on any number of cores.
const SHARE = 25;

export const [seed, runs] = [Number(process.env.SEED ?? 1), Number(process.env.RUNS ?? 200)];
if (!Number.isInteger(seed) || !Number.isInteger(runs) || runs < 1) {
  console.error('SEED and RUNS must be whole numbers, and RUNS at least 1.');
  process.exit(1);
}

export const shares = Array.from({ length: Math.ceil(runs / SHARE) }, (_, at) => ({
  seed: seed + at,
  runs: Math.min(SHARE, runs - at * SHARE),
}));
