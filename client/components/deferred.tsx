import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from "react";
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from "react-error-boundary";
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
  let loaded: ComponentType<Props> | undefined;

  // Not React.lazy: Suspense holds its fallback for 300 ms, even when the code is already stored.
  function Current(props: Props): ReactNode {
    const [Loaded, setLoaded] = useState(() => loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (Loaded) return;
      load().then((module) => {
        loaded = module.default;
        setLoaded(() => loaded);
      }, showBoundary);
    }, [Loaded, showBoundary]);
    return Loaded ? <Loaded {...props} /> : fallback;
  }

  return function Deferred(props: Props): ReactElement {
    return (
      <ErrorBoundary FallbackComponent={CrashNotice}>
        <Current {...props} />
      </ErrorBoundary>
    );
  };
}
