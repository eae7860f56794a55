import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { z } from 'zod';
import { useTheme } from '../../theme/useTheme';
import type { MapProps } from '../views';

/** Mounting the map without a key crashes Android. `app.config.ts` lists the platforms that were built with one. */
export function hasGoogleMapsKey(): boolean {
  return z.array(z.string()).catch([]).parse(Constants.expoConfig?.extra?.googleMapsPlatforms).includes(Platform.OS);
}

export function GoogleMap({ bounds: [west, south, east, north], legs, markers, onPress }: MapProps) {
  const { colors, scheme } = useTheme();
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      userInterfaceStyle={scheme}
      // The user location layer would use GPS outside a shift.
      showsUserLocation={false}
      scrollEnabled={onPress !== undefined}
      zoomEnabled={onPress !== undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) => onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
    >
      {legs.map((leg, index) => (
        <Polyline
          key={index}
          coordinates={leg.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
          strokeColor={colors.brand}
          strokeWidth={4}
        />
      ))}
      {markers.map(({ lat, lng }, index) => (
        <Marker key={index} coordinate={{ latitude: lat, longitude: lng }} pinColor={colors.primary} />
      ))}
    </MapView>
  );
}
