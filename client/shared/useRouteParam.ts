import { router, useLocalSearchParams } from 'expo-router';

/** State that lives in the URL, so that it survives a reload and other screens can link to it. */
export function useRouteParam(name: string) {
  const value = useLocalSearchParams<Record<string, string>>()[name] || undefined;
  const setValue = (nextValue: string | undefined) => router.setParams({ [name]: nextValue });
  return [value, setValue] as const;
}

/** A route parameter that is one of `choices`, or undefined. */
export function useRouteChoice<Choice extends string>(name: string, choices: readonly Choice[]) {
  const [value, setValue] = useRouteParam(name);
  return [choices.find((choice) => choice === value), setValue] as const;
}

/** Goes back, or to `fallbackHref` when the screen was opened directly. */
export function goBack(fallbackHref: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackHref);
}
