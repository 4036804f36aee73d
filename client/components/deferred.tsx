import { lazy, Suspense, type ComponentType, type ReactElement, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";
import { Loading } from "./QueryState";
import { Stack } from "./Stack";

export type Loader<Props> = () => Promise<{ default: ComponentType<Props> }>;

export function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack justify="center" style={{ flexGrow: 1 }}>
      <EmptyState
        icon="alert-triangle"
        tone="bad"
        title={t("state.crashed")}
        message={t("state.crashedHint")}
        action={{ label: t("retry"), icon: "refresh-cw", onPress: resetErrorBoundary }}
      />
    </Stack>
  );
}

/** A component whose code loads when it is first shown, and whose failure spoils nothing else. */
export function deferred<Props extends object>(
  load: Loader<Props>,
  fallback: ReactNode = <Loading />,
): ComponentType<Props> {
  let Loaded = lazy(load);
  // React remembers a failed download, so trying again needs a new lazy component.
  const reload = (): void => void (Loaded = lazy(load));
  const Current = (props: Props): ReactElement => <Loaded {...props} />;
  return function Deferred(props: Props): ReactElement {
    return (
      <ErrorBoundary FallbackComponent={CrashNotice} onReset={reload}>
        <Suspense fallback={fallback}>
          <Current {...props} />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
