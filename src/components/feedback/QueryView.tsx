import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useListContentStyle } from '../layout/Screen';
import { ErrorBanner } from './ErrorBanner';
import { Skeleton } from './Skeleton';

interface QueryStatusProps {
  query: { error?: unknown; refetch: () => unknown };
  /** Omits the screen margin, for use inside content that already has it. */
  inline?: boolean;
  /** `SkeletonBlock`s in the shape of the content. Defaults to list rows. */
  skeleton?: ReactNode;
}

/** What a query without data shows: a skeleton, or its error with Retry. */
export function QueryStatus({ query, inline, skeleton }: QueryStatusProps) {
  const contentStyle = useListContentStyle();
  return (
    <View style={!inline && contentStyle}>
      {query.error ? (
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      ) : (
        <Skeleton>{skeleton}</Skeleton>
      )}
    </View>
  );
}

interface QueryViewProps<Data> extends QueryStatusProps {
  query: QueryStatusProps['query'] & { data?: Data };
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, and `QueryStatus` until there is any. */
export function QueryView<Data>({ query, children, ...statusProps }: QueryViewProps<Data>) {
  return query.data === undefined ? (
    <QueryStatus query={query} {...statusProps} />
  ) : (
    children(query.data)
  );
}
