import { PDF } from '@dive/core/files';
import type { Download } from './download';

const FOLDER = '/materials/';
/** The service worker answers for these from its `on-demand` cache. */
const PDF_READER = ['/readers/pdf/pdf.mjs', '/readers/pdf/worker.mjs'];

// Browsers offer this storage over HTTPS and on localhost only.
const open = async (name = 'materials'): Promise<Cache | undefined> =>
  globalThis.caches?.open(name);

/** Undefined where nothing can be kept. */
export async function keptIds(): Promise<string[] | undefined> {
  const requests = await (await open())?.keys();
  return requests?.map(({ url }) => new URL(url).pathname.slice(FOLDER.length));
}

export async function keepFile(id: string, { bytes, mime }: Download): Promise<void> {
  await (await open())?.put(FOLDER + id, new Response(bytes));
  const code = mime === PDF ? await open('on-demand') : undefined;
  for (const path of PDF_READER) if (!(await code?.match(path))) await code?.add(path);
}

export async function readKept(id: string): Promise<Download['bytes'] | undefined> {
  const kept = await (await open())?.match(FOLDER + id);
  return kept && new Uint8Array(await kept.arrayBuffer());
}

export async function dropKept(id: string): Promise<void> {
  await (await open())?.delete(FOLDER + id);
}

export function addressFor({ bytes, mime }: Download): { uri: string; remove(): void } {
  const uri = URL.createObjectURL(new Blob([bytes], { type: mime }));
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}
