import { useState } from 'react';

interface Marks {
  has(key: string): boolean;
  /** Returns what takes the mark back, as `optimistic` in `useAction` must. */
  add(key: string): () => void;
}

/** The rows of a list that show a write's outcome ahead of its reply. */
export function useMarks(): Marks {
  const [keys, setKeys] = useState<string[]>([]);
  return {
    has: (key) => keys.includes(key),
    add(key) {
      setKeys((marked) => [...marked, key]);
      return () => setKeys((marked) => marked.filter((other) => other !== key));
    },
  };
}
