import type { Download } from './download';

const SAVING_MS = 60_000;

export async function handOver({ name, mime, bytes }: Download): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), SAVING_MS);
}
