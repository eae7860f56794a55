import { useState } from 'react';

const PAGE_SIZE = 30;

/** The number of rows to read for a list that grows as it scrolls. */
export function useListLimit() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return {
    limit,
    extendLimit: (loadedCount: number) => setLimit(loadedCount >= limit ? limit * 2 : limit),
  };
}
