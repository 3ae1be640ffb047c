import type { Route, RouteInput } from '@dive/core/contract';
import { call } from '@/lib/api';
import { MINUTE_MS } from '@dive/core/time';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export interface Download {
  name: string;
  mime: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** The reply of a route that is not JSON. A refusal still comes with its reason. */
export async function fetchBytes<R extends Route>(
  route: R,
  input: RouteInput<R>,
  signal?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const reply: unknown = await call(route, input, {
    signal,
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    transformResponse: (data: ArrayBuffer, headers) =>
      String(headers['content-type']).includes('json')
        ? JSON.parse(new TextDecoder().decode(data))
        : data,
  });
  return new Uint8Array(reply as ArrayBuffer);
}
