import type { PropsWithChildren } from 'react';
import { getFailureCode } from '../../utils/errors';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { ErrorState } from './ErrorState';
import { Skeleton, type SkeletonShape } from './Skeleton';

export type QueryProgress = {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
};

/** After a failed refresh, empty cached data does not prove that there is nothing to show. */
export function isEmptinessConfirmed({ currentData, error }: QueryProgress): boolean {
  return currentData !== undefined && (!error || getFailureCode(error) === 'offline');
}

type QueryFallbackProps = { query: QueryProgress; skeleton?: SkeletonShape };

/** What to show while a query has no data: its skeleton, or the reason that it failed. */
export function QueryFallback({ query, skeleton = 'detail' }: QueryFallbackProps) {
  if (!query.error) return <Skeleton shape={skeleton} />;
  return <ErrorState failureCode={getFailureCode(query.error)} onRetry={query.refetch} />;
}

export function FallbackScreen({
  title,
  children,
  ...fallbackProps
}: PropsWithChildren<QueryFallbackProps & { title?: string }>) {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        <QueryFallback {...fallbackProps} />
        {children}
      </ScrollBody>
    </Screen>
  );
}
