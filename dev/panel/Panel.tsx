import { METRES_PER_MILE } from '@hubmile/core/mileage/distance';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { SystemTray } from '../browser/systemTray';
import { ROUTES, type RouteId } from '../simulator/routes';
import type { SimulatorStore } from '../simulator/simulatorStore';
import type { Truck } from '../simulator/truck';
import { RadioGroup, Toggle } from './controls';
import { Inbox } from './Inbox';

const SPEED_UPS = [1, 30, 120, 1200];

interface PanelProps {
  apiUrl: string;
  store: SimulatorStore;
  truck: Truck;
  tray: SystemTray;
}

function DrivingControls({ store, truck }: PanelProps) {
  const { isDriving, distanceM } = useStore(store);
  return (
    <fieldset>
      <legend>Drive</legend>
      {(Object.keys(ROUTES) as RouteId[]).map((routeId) => (
        <button key={routeId} onClick={() => truck.driveRoute(routeId)}>
          {ROUTES[routeId].label}
        </button>
      ))}
      <RadioGroup store={store} field="speedUp" options={SPEED_UPS.map((factor) => [factor, `${factor}×`])} />
      <div className="choices">
        <Toggle store={store} field="isDriving" label="Moving" />
        <output>
          {isDriving ? 'Driving' : 'Parked'} at mile {(distanceM / METRES_PER_MILE).toFixed(0)}
        </output>
      </div>
    </fieldset>
  );
}

export function Panel(props: PanelProps) {
  const { apiUrl, store, tray } = props;
  const [isOpen, setIsOpen] = useState(false);
  const hasPhoneFrame = useStore(store, (state) => state.hasPhoneFrame);
  const notifications = useStore(tray.store, (state) => state.shown);

  return (
    <aside className="panel" aria-label="Simulator" data-open={isOpen} data-framed={hasPhoneFrame}>
      <button className="handle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Simulator{notifications.length > 0 && ` (${notifications.length})`}
      </button>
      <div className="content">
        <h2>Simulator</h2>
        <p>Start a shift in the app, then drive a route.</p>
        {notifications.map(({ id, title, body }) => (
          <button key={id} className="notification" onClick={() => tray.tapNotification(id)}>
            <b>{title}</b> {body}
          </button>
        ))}
        <DrivingControls {...props} />
        <fieldset>
          <legend>Location permission</legend>
          <RadioGroup
            store={store}
            field="permissionAnswer"
            options={[
              ['granted', 'Allowed'],
              ['denied', 'Denied'],
              ['blocked', 'Blocked'],
              ['approximate', 'Approximate'],
              ['services_off', 'GPS off'],
            ]}
          />
        </fieldset>
        <fieldset>
          <legend>Phone</legend>
          <div className="choices">
            <Toggle store={store} field="isOffline" label="No signal" />
            <Toggle store={store} field="isDiskFull" label="Disk full" />
            <Toggle store={store} field="isKeychainLocked" label="Keychain locked" />
            <Toggle store={store} field="hasPhoneFrame" label="Phone-sized" />
          </div>
        </fieldset>
        <Inbox apiUrl={apiUrl} openLink={tray.openLink} />
      </div>
    </aside>
  );
}
