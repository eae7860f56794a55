import { useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import type { MapProps } from '../../device/views';
import { useServices } from '../../hooks/useApp';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../base/AppText';
import { buildMapBackground } from './mapBackground';
import { createProjection, type Size } from './projection';

const LABEL_SIZE: Size = { width: 32, height: 16 };

/** Draws the bundled boundaries, so it needs no key and no connection. */
export function BoundaryMap({
  bounds,
  legs,
  markers,
  onPress,
  highlighted,
}: MapProps & { highlighted: (string | null)[] }) {
  const { colors } = useTheme();
  const { data: index } = useAsyncValue(useServices().loadBoundaries);
  const viewRef = useRef<View>(null);
  const [size, setSize] = useState<Size | null>(null);
  const [west, south, east, north] = bounds;
  const background = useMemo(
    () => index && size && buildMapBackground(index, [west, south, east, north], size),
    [index, size, west, south, east, north],
  );
  const projection = size && createProjection(bounds, size);

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    viewRef.current?.measureInWindow((left, top) => {
      if (projection) onPress?.(projection.unprojectPoint(pageX - left, pageY - top));
    });
  }

  return (
    <Pressable
      ref={viewRef}
      aria-hidden
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPress={handlePress}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {background && projection && (
        <Svg width={size.width} height={size.height}>
          {background.shapes.map(({ jurisdiction, path }) => (
            <Path
              key={jurisdiction}
              d={path}
              fillRule="evenodd"
              fill={highlighted.includes(jurisdiction) ? colors.brandTint : colors.sunken}
              stroke={colors.outline}
              strokeWidth={0.8}
            />
          ))}
          {legs.map((leg, legIndex) => (
            <Path
              key={legIndex}
              d={projection.formatPath(leg)}
              fill="none"
              stroke={colors.brand}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {markers.map(projection.projectPoint).map(({ x, y }, markerIndex) => (
            <Circle
              key={markerIndex}
              cx={x}
              cy={y}
              r={7}
              fill={colors.primary}
              stroke={colors.onPrimary}
              strokeWidth={3}
            />
          ))}
        </Svg>
      )}
      {background?.labels.map(({ jurisdiction, x, y }) => (
        <AppText
          key={jurisdiction}
          variant="badge"
          color="textSecondary"
          align="center"
          allowFontScaling={false}
          style={[styles.label, { left: x - LABEL_SIZE.width / 2, top: y - LABEL_SIZE.height / 2 }]}
        >
          {jurisdiction}
        </AppText>
      ))}
    </Pressable>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', ...LABEL_SIZE } });
