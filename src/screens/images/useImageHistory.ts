import { useMemo } from 'react';

import { useGetImageHistoryInfiniteQuery } from '../../state/imagesApi';

/** The pages read so far, which the history screen and the viewer above it share. */
export function useImageHistory({ skip = false } = {}) {
  const query = useGetImageHistoryInfiniteQuery(undefined, { skip });
  const images = useMemo(() => query.data?.pages.flatMap(page => page.images) ?? [], [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { query, images, loadNextPage };
}
