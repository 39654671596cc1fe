import axios from 'axios';
import Constants from 'expo-constants';

const REQUEST_TIMEOUT_MS = 15_000;

export const http = axios.create({
  baseURL: Constants.expoConfig?.extra?.apiUrl as string | undefined,
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});
