import type { Page } from '@dive/core/contract';
import { fileRoutes, type StoredFile } from '@dive/core/files';
import { manageRoutes, type Material } from '@dive/core/manage';
import { fetchBytes, type Download } from '@/features/files/download';
import { dropKept, keepFile, keptIds, readKept } from '@/features/files/kept-files';
import { queryClient, routeKey } from '@/lib/api';
import { useSession } from '@/stores/session';
import { allMaterialsOf } from './materials-query';

const MOST_BYTES = 200 * 1024 * 1024;

const currentUser = (): string | undefined => useSession.getState().credentials?.userId;

/** From the device where it is kept whole, and otherwise from the server. */
export async function readMaterial(file: StoredFile, signal?: AbortSignal): Promise<Download> {
  const { id, name, mime } = file;
  const kept = await readKept(id);
  if (kept?.length === file.bytes) return { name, mime, bytes: kept };
  return { name, mime, bytes: await fetchBytes(fileRoutes.download, { params: { id } }, signal) };
}

async function keepOnly(activityIds: string[], userId: string | undefined): Promise<void> {
  const held = await keptIds();
  if (!held || userId !== currentUser()) return;
  let room = MOST_BYTES;
  const wanted = activityIds
    .map((id) => routeKey(manageRoutes.materials, allMaterialsOf(id)))
    .flatMap((key) => queryClient.getQueryData<Page<Material>>(key)?.items ?? [])
    .map(({ file }) => file)
    .filter(({ bytes }) => (room -= bytes) >= 0);

  for (const id of held) if (!wanted.some((file) => file.id === id)) await dropKept(id);
  for (const file of wanted.filter(({ id }) => !held.includes(id))) {
    const download = await readMaterial(file);
    if (userId !== currentUser()) return;
    await keepFile(file.id, download);
  }
}

let lastRun = Promise.resolve();

/**
 * Keeps the materials of these activities, whose lists have loaded, and no others. What fails to
 * download is tried again at the next call, and opens from the server meanwhile.
 */
export function keepMaterials(activityIds: string[]): void {
  const userId = currentUser();
  lastRun = lastRun.then(() => keepOnly(activityIds, userId)).catch(() => undefined);
}

/** Deletes what is kept whenever the account changes. Returns its stop. */
export function forgetMaterialsAtSignOut(): () => void {
  return useSession.subscribe(({ credentials }, before) => {
    if (credentials?.userId === before.credentials?.userId) return;
    void keptIds().then((ids = []) => Promise.all(ids.map(dropKept)));
  });
}
