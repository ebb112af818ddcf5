import {
  Fragment,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Circle, Marker, Polygon, Polyline, type LatLng } from "react-native-maps";
import type { MapViewProps } from "@/device/types";
import { ThemeNameContext, useColors } from "@/theme/useColors";
import { getKmPerLongitudeDegree, KM_PER_DEGREE, type Coordinates } from "@/utils/geography";

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/**
 * Android's map overwrites the feature at an index instead of inserting one, so only appending is
 * safe. Nested under each other's keys, all features after a changed one are mounted again.
 */
function nestFeatures(features: ReactElement[]): ReactElement | null {
  return features.reduceRight<ReactElement | null>(
    (laterFeatures, feature) => (
      <Fragment key={feature.key}>
        {feature}
        {laterFeatures}
      </Fragment>
    ),
    null,
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const themeName = useContext(ThemeNameContext);
  return (
    // Android's map ignores pointerEvents, and reads userInterfaceStyle only when it mounts.
    <View style={StyleSheet.absoluteFill} pointerEvents={props.onPress ? "auto" : "none"}>
      <ThemedMap key={themeName} {...props} />
    </View>
  );
}

function ThemedMap({
  centre: { lat, lng },
  spanKm,
  label,
  markers,
  circle,
  area,
  lines,
  bottomPadding = 0,
  onPress,
  onMarkerPress,
}: MapViewProps): ReactElement {
  const { accent } = useColors();
  const themeName = useContext(ThemeNameContext);
  const mapRef = useRef<MapView>(null);
  const isInteractive = onPress !== undefined;
  const region = useMemo(
    () => ({
      latitude: lat,
      longitude: lng,
      latitudeDelta: spanKm / KM_PER_DEGREE,
      longitudeDelta: spanKm / getKmPerLongitudeDegree(lat),
    }),
    [lat, lng, spanKm],
  );

  const shownRegionRef = useRef(region);
  // Until its map is ready, Android drops camera moves and crashes on a change of mapPadding.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || shownRegionRef.current === region) return;
    shownRegionRef.current = region;
    mapRef.current?.animateToRegion(region);
  }, [isReady, region]);

  const features = [
    ...(lines ?? []).map((line, index) => (
      <Polyline
        key={`line:${index}`}
        coordinates={line.map(toLatLng)}
        strokeColor={`${accent}66`}
      />
    )),
    circle && (
      <Circle
        key="circle"
        center={toLatLng(circle)}
        radius={circle.radiusKm * 1000}
        strokeColor={accent}
        strokeWidth={2}
        fillColor={`${accent}1A`}
      />
    ),
    area && (
      <Polygon
        key="area"
        coordinates={area.map(toLatLng)}
        strokeColor={accent}
        strokeWidth={2}
        fillColor={`${accent}55`}
      />
    ),
    ...(markers ?? []).map((marker, index) => (
      <Marker
        // Android ignores a change of pinColor on a mounted marker.
        key={`${marker.id}:${marker.color}`}
        coordinate={toLatLng(marker)}
        accessibilityLabel={marker.label}
        pinColor={marker.color}
        zIndex={index}
        stopPropagation
        onPress={() => onMarkerPress?.(marker.id)}
      />
    )),
  ].filter((feature) => feature !== undefined);

  function reportPress({ latitude, longitude }: LatLng): void {
    onPress?.({ lat: latitude, lng: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialRegion={region}
      userInterfaceStyle={themeName}
      onMapReady={() => setIsReady(true)}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomPadding, left: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== "marker-press") reportPress(coordinate);
      }}
      // Android sends a tap on a place's label here, and not to onPress.
      onPoiClick={({ nativeEvent }) => reportPress(nativeEvent.coordinate)}
    >
      {nestFeatures(features)}
    </MapView>
  );
}
