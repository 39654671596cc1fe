import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { http } from '../api/http';

const HEALTH_CHECK_INTERVAL_MS = 3000;
const HEALTH_CHECK_TIMEOUT_MS = 5000;

export const useIsOffline = create<boolean>(() => false);

function setOffline(isOffline: boolean): void {
  useIsOffline.setState(isOffline, true);
  onlineManager.setOnline(!isOffline);
}

let isCheckingHealth = false;

/** Decides whether the app is offline. One failed request alone does not. */
export async function checkServerHealth(): Promise<void> {
  if (isCheckingHealth) return;
  isCheckingHealth = true;
  const isHealthy = await http
    .get<{ success?: boolean }>('/health', { timeout: HEALTH_CHECK_TIMEOUT_MS })
    .then(({ data }) => data.success === true)
    .catch(() => false);
  isCheckingHealth = false;
  setOffline(!isHealthy);
}

/** Returns a function that stops monitoring. */
export function monitorConnectivity(): () => void {
  // NetInfo's own probe asks a Google address, which says nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setOffline(true);
    else void checkServerHealth();
  });
  const appStateListener = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(() => {
    if (useIsOffline.getState()) void checkServerHealth();
  }, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    removeNetworkListener();
    appStateListener.remove();
    clearInterval(timer);
  };
}
