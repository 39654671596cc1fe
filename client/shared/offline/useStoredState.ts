import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { SESSION_KEY_PREFIX } from '../session/sessionStore';

/** State that survives a restart and is deleted at sign-out. Undefined while it loads. */
export function useStoredState<Value>(name: string) {
  const storageKey = SESSION_KEY_PREFIX + name;
  const [loaded, setLoaded] = useState<{ storageKey: string; value: Value | null }>();

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((json) =>
      setLoaded({ storageKey, value: JSON.parse(json ?? 'null') as Value | null }),
    );
  }, [storageKey]);

  const storeValue = useCallback(
    (nextValue: Value | null) => {
      setLoaded({ storageKey, value: nextValue });
      void AsyncStorage.setItem(storageKey, JSON.stringify(nextValue));
    },
    [storageKey],
  );
  return [loaded?.storageKey === storageKey ? loaded.value : undefined, storeValue] as const;
}
