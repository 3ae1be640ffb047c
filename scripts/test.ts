import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { findChromium } from './chromium';

interface Tier {
  name: string;
  command: string;
  /** Runs beside the others, on whatever CPU they leave. Only for tiers with no timeout. */
  isBackground?: boolean;
  /** A tier that must have ended first. */
  after?: string;
  /** Why it cannot run here, and how to get it. */
  missing?: string | false;
}

interface Result {
  name: string;
  outcome: 'passed' | 'failed' | 'skipped';
  note: string;
}

// Expo ships the Hermes compiler for x64 only on Linux.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const TIERS: Tier[] = [
  {
    name: 'lint',
    command: 'eslint . --max-warnings 0 && prettier --check --log-level warn .',
    isBackground: true,
  },
  { name: 'types', command: 'tsc -p core && tsc -p api && tsc -p app', isBackground: true },
  { name: 'build', command: 'tsx scripts/build.ts' },
  { name: 'core', command: 'vitest run --project core' },
  { name: 'embedded', command: 'vitest run --project embedded' },
  {
    name: 'postgres',
    command: 'vitest run --project postgres',
    missing:
      !process.env.TEST_DATABASE_URL &&
      'set TEST_DATABASE_URL to a PostgreSQL 15 or later whose user may create databases',
  },
  { name: 'screens', command: 'jest --config app/jest.config.js' },
  {
    name: 'bundles',
    command: 'tsx scripts/bundle-phones.ts',
    isBackground: true,
    // Each start of Metro empties the phones' styles in NativeWind's cache.
    after: 'build',
    missing: !hasHermes && 'the Hermes compiler needs macOS, Windows or Linux on x64',
  },
  {
    name: 'browser',
    command: 'playwright test',
    missing: !findChromium() && 'install Chromium or Chrome on PATH, or set CHROMIUM_PATH',
  },
];

// A background tier's output, which would otherwise cut into another tier's.
const heldOutput: string[] = [];

async function run({ name, command, isBackground, missing }: Tier): Promise<Result> {
  if (missing) {
    const outcome = process.env.CI ? 'failed' : 'skipped';
    return { name, outcome, note: `could not run: ${missing}` };
  }
  if (isBackground) heldOutput.push(`\n== ${name}\n`);
  else console.log(`\n== ${name}`);
  const started = Date.now();
  const child = spawn(command, { shell: true, stdio: isBackground ? 'pipe' : 'inherit' });
  if (isBackground && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text: string) => heldOutput.push(text));
  const [status] = (await once(child, 'close')) as [number | null];
  const note = `${Math.round((Date.now() - started) / 1000)} s`;
  return { name, outcome: status === 0 ? 'passed' : 'failed', note };
}

/** Two queues: the background tiers run in turn, and so do the rest. */
function runAll(tiers: Tier[]): Promise<Result[]> {
  const runs = new Map<string | undefined, Promise<Result>>();
  for (const [index, tier] of tiers.entries()) {
    const previous = tiers
      .slice(0, index)
      .findLast((one) => one.isBackground === tier.isBackground);
    const turn = Promise.all([runs.get(previous?.name), runs.get(tier.after)]);
    runs.set(
      tier.name,
      turn.then(() => run(tier)),
    );
  }
  return Promise.all(runs.values());
}

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !TIERS.some((tier) => tier.name === name));
if (unknown) {
  console.error(
    `No tier is called ${unknown}. There are: ${TIERS.map(({ name }) => name).join(', ')}.`,
  );
  process.exit(2);
}

const results = await runAll(
  TIERS.filter(({ name }) => asked.length === 0 || asked.includes(name)),
);
const count = (outcome: Result['outcome']): number =>
  results.filter((result) => result.outcome === outcome).length;

console.log(heldOutput.join(''));
for (const { name, outcome, note } of results)
  console.log(`${name.padEnd(9)} ${outcome.padEnd(8)} ${note}`);
console.log(
  `tiers: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
);
process.exitCode = count('failed') > 0 ? 1 : 0;
