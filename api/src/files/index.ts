import { fileRoutes } from '@dive/core/files';
import { HOUR_MS } from '@dive/core/time';
import type { Context, Feature } from '../platform/context';
import { endpoint, type Call } from '../platform/http/endpoint';
import { createLimiter } from '../platform/http/limiter';
import { requireReadable } from './access';
import { folderOf, nameOf, type Variant } from './disk';
import { receiveUpload } from './receive';
import { sweepFiles } from './removal';
import { storeFile } from './store';

export { requireOwnFile, seesDocuments } from './access';
export { releaseFile } from './removal';
export { storeFile } from './store';

export function filesFeature(context: Context): Feature {
  const uploadsByUser = createLimiter({ attempts: 300, minutes: 60 });

  async function send(
    { viewer, params, response }: Call<typeof fileRoutes.download>,
    variant: Variant,
  ): Promise<void> {
    const file = await requireReadable(context, params.id, viewer?.id);
    response.download(nameOf(file, variant), file.name, {
      root: folderOf(context.config, file.ownerId),
      cacheControl: false,
      headers: {
        'Content-Type': variant === 'original' ? file.mime : fileRoutes.thumbnail.produces,
        'Cache-Control': file.isPublic ? 'public, max-age=86400' : 'private, no-store',
        'Content-Security-Policy': "default-src 'none'; sandbox",
        'X-Content-Type-Options': 'nosniff',
      },
    });
  }

  return {
    endpoints: [
      endpoint(fileRoutes.upload, async ({ viewer, request, response }) => {
        await uploadsByUser.take(viewer.id);
        return storeFile(context, viewer.id, await receiveUpload(request, response));
      }),
      endpoint(fileRoutes.download, (call) => send(call, 'original')),
      endpoint(fileRoutes.thumbnail, (call) => send(call, 'thumbnail')),
      endpoint(fileRoutes.describe, ({ viewer, params }) =>
        requireReadable(context, params.id, viewer?.id),
      ),
    ],
    jobs: [{ name: 'sweep files', everyMs: HOUR_MS, run: () => sweepFiles(context) }],
  };
}
