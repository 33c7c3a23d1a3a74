import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '../services/AppServices';
import { useAppDispatch } from './hooks';
import { checkDate, enterForeground, startApp } from './sessionThunks';
import { reloadFromCache } from './syncThunks';

const MINUTE_MS = 60_000;

/** Starts the app and keeps the store current while it runs. Call it once. */
export function useAppLifecycle({ clock, externalChanges }: AppServices): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') void dispatch(enterForeground());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(
    () => externalChanges.subscribe(() => void dispatch(reloadFromCache())),
    [dispatch, externalChanges],
  );

  // One timer set for midnight would miss a change of the clock or time zone.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleDateCheck() {
      const delayToNextMinute = MINUTE_MS - (clock.getTime() % MINUTE_MS);
      timer = setTimeout(() => {
        void dispatch(checkDate());
        scheduleDateCheck();
      }, delayToNextMinute);
    }
    scheduleDateCheck();
    return () => clearTimeout(timer);
  }, [clock, dispatch]);
}
