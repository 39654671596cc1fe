import { setTimeout as sleep } from 'node:timers/promises';
import { authApi } from '@loquat/domain/auth/auth.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { ticketApi } from '@loquat/domain/queue/ticket.api';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { callApi } from '@/shared/api/callApi';
import { queryClient } from '@/shared/api/queryClient';
import {
  createPersistOptions,
  MAX_CACHE_BYTES,
  serializeWithinLimit,
} from '@/shared/offline/queryPersistence';
import { createFixture, signInAs } from './support/standIn';

let clinic;

beforeEach(async () => {
  clinic = await createFixture('clinic');
  await signInAs(clinic.desk);
});

test('the token is kept in the secure store only', async () => {
  expect(await SecureStore.getItemAsync('loquat.token')).toBe(clinic.desk.token);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(clinic.desk.token);
});

test('a refusal is worded in both languages and is not retryable', async () => {
  await expect(callApi(ticketApi.callNext, { doctorId: clinic.doctor.id })).rejects.toMatchObject({
    text: { en: 'No one waiting.', zh: '暂无候诊患者。' },
    isRetryable: false,
  });
});

test('invalid input is reported by field', async () => {
  await expect(
    callApi(patientApi.create, { name: 'Wang Fang', gender: 'female', phone: '12' }),
  ).rejects.toMatchObject({ fieldErrors: [{ path: 'phone' }] });
});

test('a 401 deletes the token and the cached records', async () => {
  queryClient.setQueryData(['/patients'], { items: [{ name: 'Wang Fang' }] });
  await callApi(authApi.signOut, {});
  await expect(callApi(patientApi.list, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await SecureStore.getItemAsync('loquat.token')).toBeNull();
});

test('the offline cache keeps the newest queries that fit its byte limit', () => {
  const queries = Array.from({ length: 10 }, (_, index) => ({
    queryKey: [`/${index}`],
    state: { data: { text: '药'.repeat(150_000) }, dataUpdatedAt: index },
  }));
  const json = serializeWithinLimit({ clientState: { queries } });
  expect(Buffer.byteLength(json)).toBeLessThan(MAX_CACHE_BYTES);
  expect(JSON.parse(json).clientState.queries.map(({ queryKey }) => queryKey[0])).toEqual([
    '/9',
    '/8',
    '/7',
  ]);
});

test.each([
  ['unchanged data is not stored again', { isChanged: false, timestamp: 5000, storedTimestamp: 0 }],
  ['changed data is stored', { isChanged: true, timestamp: 5000, storedTimestamp: 5000 }],
  [
    "unchanged data's age is renewed each minute",
    { isChanged: false, timestamp: 60_000, storedTimestamp: 60_000 },
  ],
])('%s', async (buster, { isChanged, timestamp, storedTimestamp }) => {
  const { persister } = createPersistOptions(clinic.desk.id);
  const persistAndWait = (data, timestamp) => {
    persister.persistClient({
      buster,
      timestamp,
      clientState: { queries: [{ queryKey: ['/'], state: { data } }] },
    });
    return sleep(2100);
  };
  const data = { count: 1 };
  await persistAndWait(data, 0);
  await persistAndWait(isChanged ? { count: 2 } : data, timestamp);
  expect((await persister.restoreClient()).timestamp).toBe(storedTimestamp);
});
