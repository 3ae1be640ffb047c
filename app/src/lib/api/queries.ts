import type { Page, Route, RouteInput, RouteReply } from '@dive/core/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type Query,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSession } from '@/stores/session';
import { cacheOwner, OFFLINE_MS, queryClient } from './cache';
import { call } from './client';
import { hasStatus } from './error';

interface CommonOptions {
  enabled?: boolean;
  /** Allow-lists the reply to be kept on the device. Never set it for personal documents. */
  offline?: boolean;
  /** Goes on showing the last reply while one for new input loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

/** With no input, the key matches every query of the route. */
export function routeKey<R extends Route>(route: R, input?: Partial<RouteInput<R>>): QueryKey {
  return input ? [route.path, input] : [route.path];
}

export function pagedKey<R extends Route>(route: R, input: RouteInput<R>): QueryKey {
  return [...routeKey(route, input), 'pages'];
}

/** Marks these routes' replies as out of date, and reloads those on screen. */
export async function refresh(...routes: Route[]): Promise<void> {
  await Promise.all(
    routes.map((route) => queryClient.invalidateQueries({ queryKey: routeKey(route) })),
  );
}

export async function reloadQuery(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Like `refresh`, but a first load under way may be too old, so it restarts. */
export async function reload(...routes: Route[]): Promise<void> {
  await Promise.all(routes.map((route) => reloadQuery(routeKey(route))));
}

/** Shows a change ahead of a paged list's reload, which takes a request for each page. */
export function editPages<Item>(
  queryKey: QueryKey,
  edit: (items: Item[], page: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, items: edit(page.items, index) })),
      },
  );
}

/** For `optimistic`: moves a switch in a cached reply, and moves it back if the write is refused. */
export function flipCached<Cached>(
  queryKey: QueryKey,
  withValue: (cached: Cached, isOn: boolean) => Cached,
): (isOn: boolean) => () => void {
  const show = (isOn: boolean): void =>
    void queryClient.setQueryData<Cached>(queryKey, (cached) => cached && withValue(cached, isOn));
  return (isOn) => {
    void queryClient.cancelQueries({ queryKey });
    show(isOn);
    return () => show(!isOn);
  };
}

function commonOptions({ offline, keepPrevious, enabled: _, ...rest }: CommonOptions): object {
  const owner = cacheOwner();
  // One account's last reply never stands in for another's.
  const keepOwn = (data: unknown, last?: Query): unknown =>
    last?.meta?.owner === owner ? data : undefined;
  return {
    meta: { offline, owner },
    ...(offline && { gcTime: OFFLINE_MS }),
    ...(keepPrevious && { placeholderData: keepOwn }),
    ...rest,
  };
}

function useMayAsk(route: Route, enabled = true): boolean {
  return useSession(
    ({ credentials, expired }) =>
      enabled && !expired && (route.access === 'anyone' || !!credentials),
  );
}

type ReplyOptions<R extends Route> = CommonOptions &
  Pick<UseQueryOptions<RouteReply<R>>, 'placeholderData'>;

export function routeQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReplyOptions<R> = {},
): UseQueryOptions<RouteReply<R>> {
  return {
    queryKey: routeKey(route, input),
    queryFn: ({ signal }) => call(route, input, { signal }),
    ...commonOptions(options),
  };
}

/** Reads a route. One that needs a user stays idle for a guest. */
export function useRouteQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReplyOptions<R> = {},
): UseQueryResult<RouteReply<R>> {
  return useQuery({
    ...routeQuery(route, input, options),
    enabled: useMayAsk(route, options.enabled),
  });
}

/** The reply, but not once the record is gone or out of sight: the cache would go on showing it. */
export function unlessGone<Reply>({ data, error }: UseQueryResult<Reply>): Reply | undefined {
  return hasStatus(error, 404) ? undefined : data;
}

export type ItemOf<R extends Route> = RouteReply<R> extends Page<infer Item> ? Item : never;

export interface Paged<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  items: Item[];
}

type PagedOptions<Item> = UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  InfiniteData<Page<Item>>,
  QueryKey,
  string | null
>;

export function pagedQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CommonOptions = {},
): PagedOptions<ItemOf<R>> {
  return {
    queryKey: pagedKey(route, input),
    queryFn: ({ signal, pageParam }) => {
      const paged = {
        ...input,
        query: { ...(input as { query?: object }).query, cursor: pageParam ?? undefined },
      };
      return call(route, paged, { signal }) as Promise<Page<ItemOf<R>>>;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...commonOptions(options),
  };
}

/** Reads a list route page by page. */
export function usePagedQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CommonOptions = {},
): Paged<ItemOf<R>> {
  const query = useInfiniteQuery({
    ...pagedQuery(route, input, options),
    enabled: useMayAsk(route, options.enabled),
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}
