import type { ComponentType } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DeviceViews } from './device/views';
import { AppRoot } from './navigation/AppRoot';
import type { Services } from './services/createServices';
import { AppContext, createStores } from './store/appContext';

export function createApp(services: Services, views: DeviceViews): ComponentType {
  const context = { services, views, stores: createStores(services) };

  return function App() {
    return (
      <AppContext value={context}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppRoot />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </AppContext>
    );
  };
}
