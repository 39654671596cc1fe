import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { endSession } from '@/shared/session/sessionStore';
import { renderApp, WAIT_OPTIONS } from './support/renderApp';
import { createFixture, signInAs } from './support/standIn';

/** Text that each screen shows once it has rendered the demo clinic's data. */
const EXPECTED_TEXTS = {
  dashboard: 'Start consultation',
  queue: 'Liu Yang',
  consultation: 'Repeat',
  reissue: 'Ambroxol 30 mg',
  appointments: 'Zhao Min',
  patient: 'Last visit',
  visits: 'Vital signs',
  prescriptions: 'Dispensed',
  patientImport: 'Choose file',
  followUps: 'Mark done',
  dispense: '¥66.15',
  inventory: 'Acupuncture needles',
  expiry: 'Cannot be used',
  stocktake: 'On the books',
  movements: 'Wu Jie',
  reorder: 'Suggested order',
  item: 'A2501',
  stockIn: 'Supplier',
  stockImport: 'Choose file',
  storefront: 'Cupping',
  reports: 'By doctor',
  learning: /Compendium of Materia Medica/,
  settings: 'Low-stock warning',
  staff: 'Zhou Min',
  template: 'Guangdong',
  channel: /messaging account/,
  history: 'Changed',
  account: 'Mail address',
  display: 'W* F*',
};

let demo;

beforeAll(async () => {
  demo = await createFixture('demo');
});

test.each(Object.entries(EXPECTED_TEXTS))('the %s screen renders', async (name, expectedText) => {
  await signInAs(demo.owner);
  await renderApp(demo.routes[name]);
  expect((await screen.findAllByText(expectedText, {}, WAIT_OPTIONS))[0]).toBeOnTheScreen();
});

test('the sign-in screen renders', async () => {
  await endSession();
  await renderApp('/');
  expect(screen.getByText('Send code')).toBeOnTheScreen();
});

test('the create-clinic screen renders', async () => {
  await signInAs(await createFixture('user'));
  await renderApp('/');
  expect(screen.getByText('Use my location')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button returns from a record to its list', async () => {
    await signInAs(demo.owner);
    await renderApp(demo.routes.patient);
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen).toHavePathname('/patients');
    expect(screen.queryByText('Last visit')).toBeNull();
  });
}
