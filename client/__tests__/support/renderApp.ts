import { renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { queryClient } from '@/shared/api/queryClient';

export const WAIT_OPTIONS = { timeout: 30_000 };

/** Renders the whole app at `initialUrl`, and waits until its data has loaded. */
export async function renderApp(initialUrl) {
  renderRouter('./app', { initialUrl });
  await waitFor(() => {
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(queryClient.isFetching()).toBe(0);
  }, WAIT_OPTIONS);
}
