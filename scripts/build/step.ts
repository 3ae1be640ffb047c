import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface BuildStep {
  name: string;
  /** The name that asks for it: `npm run build -- web`. */
  target: 'data' | 'server' | 'web';
  /** Files and folders. The step runs again when any of them changes. */
  inputs: string[];
  /** A setting that changes the output. */
  variant?: string;
  /** The folder that the step fills. */
  output: string;
  run(): Promise<void>;
}

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return /\.test\.tsx?$/.test(path) ? [] : [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

export async function runIfStale({
  name,
  inputs,
  variant = '',
  output,
  run,
}: BuildStep): Promise<void> {
  const hash = createHash('sha256').update(variant);
  for (const file of inputs.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = join(output, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.error(`Building ${name}…`);
  rmSync(output, { recursive: true, force: true });
  await run();
  writeFileSync(stamp, fingerprint);
}
