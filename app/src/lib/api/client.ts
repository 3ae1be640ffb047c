import {
  fillPath,
  refusalBody,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@dive/core/contract';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { useConnection } from '@/stores/connection';
import { ensureSignedIn, expireSession, useSession } from '@/stores/session';
import { currentLanguage, i18n, wordProblem } from '../i18n';
import { SERVER_URL } from '../server-url';
import { ApiError, needsSignIn } from './error';

const TIMEOUT_MS = 20_000;
const GATEWAY_FAULTS = [502, 503, 504];

const http = create({
  baseURL: `${SERVER_URL}/api`,
  timeout: TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  // A session is a header. Looking for this cookie would hold each request until a render ends.
  withXSRFToken: false,
});

function explain(error: unknown): unknown {
  if (!isAxiosError(error) || isCancel(error)) return error;
  const status = error.response?.status ?? 0;
  const refusal = refusalBody.safeParse(error.response?.data).data?.error;
  const reachable = status !== 0 && !GATEWAY_FAULTS.includes(status);
  useConnection.setState({ reachable });
  if (refusal) return new ApiError(status, refusal.code, refusal.message, refusal.fields);
  return reachable
    ? new ApiError(status, 'server_error', wordProblem('server_error'))
    : new ApiError(0, 'unreachable', i18n.t('common.errors.unreachable'));
}

function noteRefusedToken(token: string | undefined): void {
  const { credentials, ending } = useSession.getState();
  if (token && credentials?.token === token && !ending) expireSession();
}

/**
 * Calls a route. Every write passes two gates here: offline it is refused, never queued, and for
 * a guest or an ended session it opens the sign-in sheet. `options` carries a signal, an upload's
 * form and progress, or a response type.
 */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: AxiosRequestConfig = {},
): Promise<RouteReply<R>> {
  const { params, query, body } = input as {
    params?: Record<string, unknown>;
    query?: object;
    body?: unknown;
  };
  const token = useSession.getState().credentials?.token;
  if (route.method !== 'get' && !useConnection.getState().connected) {
    throw new ApiError(0, 'offline', i18n.t('common.offline.write'));
  }
  if (route.access === 'user' && !token) {
    if (route.method !== 'get') void ensureSignedIn();
    throw new ApiError(401, 'sign_in_required', wordProblem('sign_in_required'));
  }
  try {
    const { data } = await http.request<RouteReply<R>>({
      method: route.method,
      url: fillPath(route.path, params),
      params: query,
      data: body,
      ...options,
      headers: { 'Accept-Language': currentLanguage(), ...authorization(), ...options.headers },
    });
    useConnection.setState({ reachable: true });
    return data;
  } catch (cause) {
    const error = explain(cause);
    if (needsSignIn(error)) noteRefusedToken(token);
    throw error;
  }
}

/** The session's header, for what fetches by itself, such as an image or a download. */
export function authorization(): Record<string, string> {
  const token = useSession.getState().credentials?.token;
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** The full address of a path that the server gave, such as an `avatarUrl`. */
export function serverUrl(path: string): string {
  return `${SERVER_URL}${path}`;
}
