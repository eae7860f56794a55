import { fireEvent, render, screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = jest.requireActual('better-sqlite3')(':memory:');
    return {
      prepareAsync: async (sql) => ({
        async executeForRawResultAsync(parameters) {
          const statement = database.prepare(sql);
          const rows = statement.reader ? statement.raw().all(...parameters) : statement.run(...parameters) && [];
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: jest.fn(),
      }),
    };
  },
}));

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  // React Native defines this global, and Jest's environment does not.
  globalThis.XMLHttpRequest = jest.fn();
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
});

it('defines the location task while the entry module loads', () => {
  expect(defineTask).toHaveBeenCalledWith('hubmile-shift-location', expect.any(Function));
});

it('renders the production entry, and switches its language', async () => {
  const [, getComponent] = AppRegistry.registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const App = getComponent();
  render(<App />);
  fireEvent.press(await screen.findByRole('radio', { name: 'ES' }, { timeout: 120_000 }));
  expect(await screen.findByRole('button', { name: 'Iniciar sesión' }, { timeout: 30_000 })).toBeOnTheScreen();
});
