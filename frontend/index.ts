import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { createExpoDevice } from './src/device/expo/createExpoDevice';
import { GoogleMap, hasGoogleMapsKey } from './src/device/expo/GoogleMap';
import { defineLocationTask } from './src/device/expo/location';
import { NativeDatePicker } from './src/device/expo/NativeDatePicker';
import { showNotificationsInForeground } from './src/device/expo/notifications';
import { createServices } from './src/services/createServices';

const services = createServices(createExpoDevice(process.env.EXPO_PUBLIC_API_URL));

defineLocationTask(services.tracking.recordFixes);
showNotificationsInForeground();
registerRootComponent(
  createApp(services, { DatePicker: NativeDatePicker, StreetMap: hasGoogleMapsKey() ? GoogleMap : null }),
);
