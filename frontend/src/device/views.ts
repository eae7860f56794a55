import type { BoundingBox } from '@hubmile/core/jurisdictions/boundaryIndex';
import type { Coordinates } from '@hubmile/core/mileage/distance';
import type { ComponentType } from 'react';

export interface MapProps {
  bounds: BoundingBox;
  /** The route; a pause separates two legs. */
  legs: Coordinates[][];
  markers: Coordinates[];
  /** Makes the map interactive. */
  onPress?: (position: Coordinates) => void;
}

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  title: string;
  value: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Components with native code. An entry point supplies them. */
export interface DeviceViews {
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  /** `null` without an API key. */
  StreetMap: ComponentType<MapProps> | null;
}
