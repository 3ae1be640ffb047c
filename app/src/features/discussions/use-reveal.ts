import type { Post } from '@dive/core/discussions';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { Paged } from '@/lib/api';

interface Reveal {
  ref: RefObject<FlashListRef<Post> | null>;
  onLoad(): void;
}

/** Scrolls once to a post, after loading the pages before it. Gives the list's props. */
export function useReveal({ items, query }: Paged<Post>, postId: string | undefined): Reveal {
  const ref = useRef<FlashListRef<Post>>(null);
  const revealed = useRef<string>(undefined);
  const [isDrawn, setDrawn] = useState(false);
  const index = items.findIndex(({ id }) => id === postId);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const mayLookFurther = hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (!postId || revealed.current === postId || !isDrawn) return;
    if (index >= 0) {
      revealed.current = postId;
      const scroll = async (): Promise<void> =>
        ref.current?.scrollToIndex({ index, viewPosition: 0.5 });
      // The first try stops short where the list has only just grown.
      void scroll().then(scroll);
    } else if (mayLookFurther) void fetchNextPage();
  }, [postId, index, isDrawn, mayLookFurther, fetchNextPage]);

  return { ref, onLoad: () => setDrawn(true) };
}
