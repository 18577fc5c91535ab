import type { Client, Endpoint, InputOf, Page, ReplyOf } from '@online-classes/contract';
import { infiniteQueryOptions, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Account, QueuedWrite } from './account';
import { useAccount } from './context';
import type { OutboxEntry } from './outbox';

type Readable = Endpoint & { method: 'GET' };
type ItemOf<E extends Endpoint> = ReplyOf<E> extends Page<infer Item> ? Item : never;

interface ReadOptions {
  enabled?: boolean;
  /** Zero, for what changes with no event to say so: it is then read again whenever its screen opens. */
  staleTime?: number;
  /** Zero, for what must never come from the cache. */
  gcTime?: number;
  /** For figures that change too often to be announced, such as how many are writing a test. */
  refetchInterval?: number | false;
}

/** What a screen needs in order to show a read in each of its states. */
export interface Reading<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export interface Pages<Item> extends Reading<Item[]> {
  hasNextPage: boolean;
  fetchNextPage: (options: { throwOnError: boolean }) => Promise<unknown>;
}

const withInput = <E extends Endpoint>(call: Client, endpoint: E, input: unknown) =>
  (call as (endpoint: Endpoint, input: unknown) => Promise<ReplyOf<E>>)(endpoint, input);

export function useRead<E extends Readable>(
  endpoint: E,
  input: InputOf<E>,
  options?: ReadOptions,
): Reading<ReplyOf<E>> {
  const { call } = useAccount();
  return useQuery({
    queryKey: [endpoint.feature, endpoint.name, input],
    queryFn: () => withInput(call, endpoint, input),
    ...options,
  });
}

const flatten = <Item>({ pages }: { pages: Page<Item>[] }) => pages.flatMap(({ items }) => items);

function pagesOf<E extends Readable>(call: Client, endpoint: E, input: InputOf<E>) {
  const { query } = input as { query?: { search?: string } };
  return infiniteQueryOptions({
    queryKey: [endpoint.feature, endpoint.name, input, 'pages'],
    queryFn: ({ pageParam }) =>
      withInput(call, endpoint, { ...input, query: { ...query, cursor: pageParam ?? undefined } }) as Promise<
        Page<ItemOf<E>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    select: flatten,
    // While typing, the last results stay up. They are not worth keeping for offline.
    ...(query?.search && { placeholderData: keepPreviousData, gcTime: 0 }),
  });
}

export const usePages = <E extends Readable>(
  endpoint: E,
  input: InputOf<E>,
  options?: ReadOptions,
): Pages<ItemOf<E>> => useInfiniteQuery({ ...pagesOf(useAccount().call, endpoint, input), ...options });

/** Reads a list that the device has no copy of, before its screen is there to ask. */
export async function readPagesAhead<E extends Readable>(
  { cache, call }: Account,
  endpoint: E,
  input: InputOf<E>,
) {
  const pages = pagesOf(call, endpoint, input);
  await cache.restoring;
  if (!cache.client.getQueryData(pages.queryKey)) await cache.client.infiniteQuery(pages).catch(noop);
}

/** A list that the server narrows as the user types. */
export interface Searchable<Item> {
  pages: Pages<Item>;
  search: string | undefined;
  setSearch: (search: string | undefined) => void;
}

export function useSearch<E extends Readable>(
  endpoint: E,
  input: InputOf<E> & { query: object },
): Searchable<ItemOf<E>> {
  const [search, setSearch] = useState<string>();
  return { pages: usePages(endpoint, { ...input, query: { ...input.query, search } }), search, setSearch };
}

/** The entries, of one lane or of all, that the server has not taken yet, the refused ones included. */
export function useQueued<Payload>({ kind }: QueuedWrite<Payload>, lane?: string) {
  const select = useShallow((all: OutboxEntry[]) =>
    all.filter((entry) => entry.kind === kind && entry.lane === (lane ?? entry.lane)),
  );
  return useStore(useAccount().outbox.entries, select) as OutboxEntry<Payload>[];
}
