import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/api/api-error';
import { addTagTypes, api } from '@/api/generated';
import type { QueryResult } from './query-view';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

type Endpoints = typeof api.endpoints;
type PageOf<Name extends keyof Endpoints> = Endpoints[Name]['Types']['ResultType'];
type PagedEndpointName = { [Name in keyof Endpoints]: PageOf<Name> extends Page ? Name : never }[keyof Endpoints];

type InitiatePageQuery = (
  queryArguments: object,
  options: object,
) => ThunkAction<Promise<{ data: Page; error?: ApiError }>, unknown, unknown, UnknownAction>;

// The code generator emits no infinite queries, so this one delegates each page to a generated endpoint.
const { useListPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page, { endpointName: PagedEndpointName; queryArguments: object }, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      providesTags: [...addTagTypes],
      async queryFn({ queryArg: { endpointName, queryArguments }, pageParam }, { dispatch }) {
        const initiate = api.endpoints[endpointName].initiate as unknown as InitiatePageQuery;
        const { data, error } = await dispatch(
          initiate({ ...queryArguments, cursor: pageParam || undefined }, { subscribe: false, forceRefetch: true }),
        );
        return error ? { error } : { data };
      },
    }),
  }),
});

/** `data` is the first page; `items` holds the items of every loaded page. */
interface EndlessList<ListPage extends Page> extends QueryResult<ListPage> {
  pages: ListPage[];
  items: ListPage['items'];
  hasMore: boolean;
  loadMore: () => void;
  isLoadingMore: boolean;
  /** True while the items are still those of the previous arguments. */
  isStale: boolean;
}

/** Loads a cursor-paginated endpoint page by page. A refetch reloads every loaded page. */
export function useEndlessList<Name extends PagedEndpointName>(
  endpointName: Name,
  queryArguments: Omit<Endpoints[Name]['Types']['QueryArg'], 'cursor'>,
): EndlessList<PageOf<Name> & Page> {
  const query = useListPagesInfiniteQuery({ endpointName, queryArguments });
  // After a failure, the previous arguments' items would pass for the result.
  const pages = (query.error ? query.currentData : query.data)?.pages as (PageOf<Name> & Page)[] | undefined;
  return {
    data: pages?.[0],
    pages: pages ?? [],
    items: (pages?.flatMap((page): unknown[] => page.items) ?? []) as (PageOf<Name> & Page)['items'],
    error: query.error,
    refetch: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    isStale: query.data !== query.currentData,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
