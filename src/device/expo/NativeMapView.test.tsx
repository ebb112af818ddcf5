import { fireEvent, render, screen } from "@testing-library/react-native";
import { ThemeNameContext } from "@/theme/useColors";
import { NativeMapView } from "./NativeMapView";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } = jest.requireActual("react");
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement("MapView", props);
  }
  return { __esModule: true, default: MapView, Marker: "Marker" };
});

function buildMap(props = {}, themeName = "light") {
  return (
    <ThemeNameContext value={themeName}>
      <NativeMapView
        label="Map"
        centre={{ lat: 41, lng: 69 }}
        spanKm={10}
        bottomPadding={80}
        onPress={jest.fn()}
        {...props}
      />
    </ThemeNameContext>
  );
}

const getMap = () => screen.getByLabelText("Map");
const coordinate = { latitude: 41.5, longitude: 69.5 };

it("sets the padding only once the map is ready", () => {
  render(buildMap());
  expect(getMap().props.mapPadding).toBeUndefined();
  fireEvent(getMap(), "mapReady");
  expect(getMap().props.mapPadding.bottom).toBe(80);
});

it("does not animate to the initial region", () => {
  render(buildMap());
  fireEvent(getMap(), "mapReady");
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it("defers a move until the map is ready", () => {
  render(buildMap()).rerender(buildMap({ centre: { lat: 42, lng: 70 } }));
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  fireEvent(getMap(), "mapReady");
  expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.objectContaining({ latitude: 42 }));
});

it("mounts a new map when the theme changes", () => {
  render(buildMap());
  const lightMap = getMap();
  screen.rerender(buildMap({}, "dark"));
  expect(getMap() === lightMap).toBe(false);
});

it("reports a pressed point", () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));
  fireEvent.press(getMap(), { nativeEvent: { coordinate } });
  expect(onPress).toHaveBeenCalledWith({ lat: 41.5, lng: 69.5 });
});

it("does not report a marker's press as a pressed point", () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));
  fireEvent.press(getMap(), { nativeEvent: { action: "marker-press", coordinate } });
  expect(onPress).not.toHaveBeenCalled();
});

it("reports a pressed marker", () => {
  const onMarkerPress = jest.fn();
  render(
    buildMap({
      onMarkerPress,
      markers: [{ id: "7", label: "Shop", color: "red", lat: 41, lng: 69 }],
    }),
  );
  fireEvent.press(screen.getByLabelText("Shop"));
  expect(onMarkerPress).toHaveBeenCalledWith("7");
});

it("lets touches through a map without a press handler", () => {
  render(buildMap({ onPress: undefined }));
  expect(screen.root).toHaveProp("pointerEvents", "none");
});

it("reports a press on a place's label as a pressed point", () => {
  const onPress = jest.fn();
  render(buildMap({ onPress }));
  fireEvent(getMap(), "poiClick", { nativeEvent: { name: "Chorsu", coordinate } });
  expect(onPress).toHaveBeenCalledWith({ lat: 41.5, lng: 69.5 });
});

describe("a change of the markers", () => {
  function listRetainedIds(previousIds: string[], nextIds: string[]) {
    const buildMarkers = (ids: string[]) =>
      ids.map((id) => ({ id, label: id, color: "red", lat: 41, lng: 69 }));
    render(buildMap({ markers: buildMarkers(previousIds) }));
    const previousMarkers = previousIds.map((id) => screen.getByLabelText(id));
    screen.rerender(buildMap({ markers: buildMarkers(nextIds) }));
    return nextIds.filter((id) => previousMarkers.includes(screen.getByLabelText(id)));
  }

  it("keeps the mounted ones when it appends", () => {
    expect(listRetainedIds(["a", "b"], ["a", "b", "c"])).toEqual(["a", "b"]);
  });

  it("remounts those after an inserted one", () => {
    expect(listRetainedIds(["a", "c"], ["a", "b", "c"])).toEqual(["a"]);
  });

  it("remounts those after a replaced one", () => {
    expect(listRetainedIds(["a", "b", "c"], ["a", "d", "c"])).toEqual(["a"]);
  });
});
