import { useEffect, useEffectEvent, useState } from 'react';
import { formatErrorMessage } from '../i18n/errorMessages';

type LoadState<Value> =
  | { status: 'loading' }
  | { status: 'failed'; message: string; retry: () => void }
  | { status: 'loaded'; value: Value };

/** Calls `loadValue` on mount, and again on `retry` after a failure. */
export function useLoadedValue<Value>(
  loadValue: () => Promise<Value>,
): LoadState<Value> {
  const [state, setState] = useState<LoadState<Value>>({ status: 'loading' });
  const startLoading = useEffectEvent(loadValue);

  useEffect(() => {
    if (state.status !== 'loading') return;
    startLoading().then(
      value => setState({ status: 'loaded', value }),
      (error: unknown) =>
        setState({
          status: 'failed',
          message: formatErrorMessage(error),
          retry: () => setState({ status: 'loading' }),
        }),
    );
  }, [state.status]);

  return state;
}
