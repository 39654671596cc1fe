import { startApp } from '@loquat/client/startApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { localNotifier } from './localNotifier';

// The API runs on the machine that serves this bundle, whichever of its addresses was opened.
const host =
  Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

startApp({
  notifier: localNotifier,
  apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}/api`,
});
