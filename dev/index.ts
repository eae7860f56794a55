// The boundaries are imported here so that they are in the page's bundle, and load offline as they do on a phone.
import './panel/panel.css';
import '@hubmile/core/jurisdictions/boundaries.json';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../frontend/src/createApp';
import { createServices } from '../frontend/src/services/createServices';
import { BrowserDatePicker } from './browser/BrowserDatePicker';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { waitUntilOnlyTab } from './browser/singleTab';
import { createSystemTray } from './browser/systemTray';
import { Panel } from './panel/Panel';
import { createSimulatorStore } from './simulator/simulatorStore';
import { createTruck } from './simulator/truck';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? location.origin;
const store = createSimulatorStore();
const truck = createTruck(store);
const tray = createSystemTray(truck.clock);
const services = createServices(createBrowserDevice(apiUrl, store, truck, tray));

void waitUntilOnlyTab().then(() => {
  truck.onFixes((fixes) => void services.tracking.recordFixes(fixes));
  registerRootComponent(createApp(services, { DatePicker: BrowserDatePicker, StreetMap: null }));
  const panelContainer = document.documentElement.appendChild(document.createElement('div'));
  createRoot(panelContainer).render(createElement(Panel, { apiUrl, store, truck, tray }));
});
