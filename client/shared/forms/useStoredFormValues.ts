import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { SESSION_KEY_PREFIX } from '../session/sessionStore';

/** Keeps a form's unsaved values on the device until it is saved or reset, or the user signs out. */
export function useStoredFormValues<Values extends FieldValues>(
  { reset, subscribe }: UseFormReturn<Values>,
  storageName: string | undefined,
): void {
  useEffect(() => {
    if (!storageName) return;
    const key = `${SESSION_KEY_PREFIX}form:${storageName}`;
    void AsyncStorage.getItem(key).then((json) => {
      if (json) reset(JSON.parse(json) as Values, { keepDefaultValues: true });
    });
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        void (isDirty
          ? AsyncStorage.setItem(key, JSON.stringify(values))
          : AsyncStorage.removeItem(key)),
    });
  }, [reset, subscribe, storageName]);
}
