import type { MapViewProps } from "@/device/types";
import { useColors } from "@/theme/useColors";
import { getKmPerLongitudeDegree, KM_PER_DEGREE, type Coordinates } from "@/utils/geography";
import { useId, useState, type MouseEvent, type ReactElement, type WheelEvent } from "react";
import { StyleSheet, View } from "react-native";

const PIN_PATH = "M0 0C-3 -7 -11 -12 -11 -20a11 11 0 0 1 22 0C11 -12 3 -7 0 0Z";
const STREETS_PATH =
  "M0 40H180M0 104H180M0 150H180M34 0V180M96 0V104M140 0V180M70 104V180M96 72H140";

/** A schematic stand-in for the phone's map, with invented streets. Scrolling zooms it. */
export function PreviewMap({
  centre,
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
  const colors = useColors();
  const patternId = useId();
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const [zoom, setZoom] = useState(1);

  const pixelsPerKm = (zoom * Math.max(1, Math.min(width, height - bottomPadding))) / spanKm;
  const scale = {
    x: pixelsPerKm * getKmPerLongitudeDegree(centre.lat),
    y: pixelsPerKm * KM_PER_DEGREE,
  };
  const origin = { x: width / 2, y: (height - bottomPadding) / 2 };
  const project = ({ lat, lng }: Coordinates) => ({
    x: origin.x + (lng - centre.lng) * scale.x,
    y: origin.y - (lat - centre.lat) * scale.y,
  });
  const toPoints = (points: Coordinates[]) =>
    points
      .map(project)
      .map(({ x, y }) => `${x},${y}`)
      .join(" ");

  function handleClick(event: MouseEvent<SVGSVGElement>): void {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    onPress?.({
      lat: centre.lat - (event.clientY - top - origin.y) / scale.y,
      lng: centre.lng + (event.clientX - left - origin.x) / scale.x,
    });
  }

  function handleWheel(event: WheelEvent): void {
    if (onPress) setZoom(zoom * (event.deltaY > 0 ? 0.9 : 1.1));
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <svg
        role="group"
        aria-label={label}
        width={width}
        height={height}
        onClick={handleClick}
        onWheel={handleWheel}
      >
        <defs>
          <pattern
            id={patternId}
            width={180}
            height={180}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(-14)"
          >
            <rect x={40} y={46} width={50} height={52} rx={6} fill={colors.successSoft} />
            <path d={STREETS_PATH} fill="none" stroke={colors.card} strokeWidth={5} />
          </pattern>
        </defs>
        <rect width={width} height={height} fill={`url(#${patternId})`} />
        {lines?.map((line, index) => (
          <polyline
            key={index}
            points={toPoints(line)}
            stroke={colors.accent}
            strokeOpacity={0.4}
          />
        ))}
        {circle && (
          <circle
            cx={project(circle).x}
            cy={project(circle).y}
            r={circle.radiusKm * pixelsPerKm}
            fill={colors.accent}
            fillOpacity={0.1}
            stroke={colors.accent}
            strokeWidth={2}
          />
        )}
        {area && (
          <polygon
            points={toPoints(area)}
            fill={colors.accent}
            fillOpacity={0.33}
            stroke={colors.accent}
            strokeWidth={2}
          />
        )}
        {markers?.map((marker) => (
          <g
            key={marker.id}
            role={onMarkerPress ? "button" : "img"}
            aria-label={marker.label}
            transform={`translate(${project(marker).x} ${project(marker).y})`}
            onClick={(event) => {
              event.stopPropagation();
              onMarkerPress?.(marker.id);
            }}
          >
            <path d={PIN_PATH} fill={marker.color} stroke="white" strokeWidth={1.5} />
            <circle cy={-20} r={4} fill="white" />
          </g>
        ))}
      </svg>
    </View>
  );
}
