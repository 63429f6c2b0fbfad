import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

export interface QueryBoundaryProps<Data> {
  query: { data: Data | null | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error or not-found (`null`) state, or else its data. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data === undefined) {
    return query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />;
  }
  if (query.data === null) {
    return <EmptyState illustration="cloud" message={t('common.notFound')} />;
  }
  return children(query.data);
}
