import { spawnSync } from 'node:child_process';
import { findChromium } from './chromium';

interface Tier {
  name: string;
  command: string;
  /** Why it cannot run here, and how to get it. */
  missing?: string | false;
}

// Expo ships the Hermes compiler for x64 only on Linux.
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const TIERS: Tier[] = [
  { name: 'lint', command: 'eslint . --max-warnings 0 && prettier --check --log-level warn .' },
  { name: 'types', command: 'tsc -p core && tsc -p api && tsc -p app' },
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
    missing: !hasHermes && 'the Hermes compiler needs macOS, Windows or Linux on x64',
  },
  {
    name: 'browser',
    command: 'playwright test',
    missing: !findChromium() && 'install Chromium or Chrome on PATH, or set CHROMIUM_PATH',
  },
];

function run({ name, command, missing }: Tier): {
  outcome: 'passed' | 'failed' | 'skipped';
  note: string;
} {
  if (missing)
    return { outcome: process.env.CI ? 'failed' : 'skipped', note: `could not run: ${missing}` };
  console.log(`\n== ${name}`);
  const started = Date.now();
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  return {
    outcome: status === 0 ? 'passed' : 'failed',
    note: `${Math.round((Date.now() - started) / 1000)} s`,
  };
}

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !TIERS.some((tier) => tier.name === name));
if (unknown) {
  console.error(
    `No tier is called ${unknown}. There are: ${TIERS.map(({ name }) => name).join(', ')}.`,
  );
  process.exit(2);
}

const results = TIERS.filter(({ name }) => asked.length === 0 || asked.includes(name)).map(
  (tier) => ({ ...tier, ...run(tier) }),
);
const count = (outcome: string): number =>
  results.filter((result) => result.outcome === outcome).length;

console.log();
for (const { name, outcome, note } of results)
  console.log(`${name.padEnd(9)} ${outcome.padEnd(8)} ${note}`);
console.log(
  `tiers: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
);
process.exitCode = count('failed') > 0 ? 1 : 0;
