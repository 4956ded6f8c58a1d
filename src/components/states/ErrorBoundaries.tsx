import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

function TabFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-outline"
      tone="red"
      title={t('states.renderErrorTitle')}
      message={t('states.renderErrorMessage')}
    >
      <Button
        variant="tonal"
        icon="refresh"
        label={t('common.retry')}
        onPress={resetErrorBoundary}
      />
    </EmptyState>
  );
}

function ScreenFallback(props: FallbackProps) {
  return (
    <Screen header={<Header />}>
      <TabFallback {...props} />
    </Screen>
  );
}

function PostFallback() {
  const { t } = useTranslation();
  return <Notice icon="alert-outline" tone="neutral" message={t('states.postRenderError')} />;
}

/** A navigator's `screenLayout`. */
export function wrapScreenInErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={ScreenFallback}>{children}</ErrorBoundary>;
}

/** The tab bar stays, so this fallback needs no Back button. */
export function wrapTabInErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={TabFallback}>{children}</ErrorBoundary>;
}

/** Resets when `item` changes, because a list reuses its rows for other posts. */
export function PostErrorBoundary({ item, children }: PropsWithChildren<{ item: object }>) {
  return (
    <ErrorBoundary FallbackComponent={PostFallback} resetKeys={[item]}>
      {children}
    </ErrorBoundary>
  );
}
