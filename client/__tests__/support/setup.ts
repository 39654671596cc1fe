import { onlineManager } from '@tanstack/react-query';
import { http } from '@/shared/api/http';
import { queryClient } from '@/shared/api/queryClient';
import { useIsOffline } from '@/shared/offline/connectivity';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-contacts', () => ({
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', granted: false })),
  requestPermissionsAsync: jest.fn(),
  Contact: { getAllDetails: jest.fn() },
  ContactField: {},
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

// A query's garbage-collection timer would keep Jest running.
queryClient.setQueryDefaults([], { gcTime: Infinity });
queryClient.setDefaultOptions({
  ...queryClient.getDefaultOptions(),
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

beforeEach(() => {
  http.defaults.baseURL = process.env.STAND_IN_API_URL;
  useIsOffline.setState(false, true);
  onlineManager.setOnline(true);
});
