import { act } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";
import { advanceTime } from "./renderApp";

const START_Y = 400;
const STEP_COUNT = 10;
const STEP_MS = 16;

/** `node` and the native views around it, innermost first. */
export function listHostAncestors(node: ReactTestInstance | null): ReactTestInstance[] {
  if (!node) return [];
  return [...(typeof node.type === "string" ? [node] : []), ...listHostAncestors(node.parent)];
}

export async function emitLayout(
  views: ReactTestInstance[],
  size: { width: number; height: number },
) {
  const nativeEvent = { layout: { x: 0, y: 0, ...size } };
  await act(async () => views.forEach((view) => view.props.onLayout?.({ nativeEvent })));
}

function buildTouchEvent(pageY: number, previousPageY: number) {
  const touch = {
    touchActive: true,
    currentPageX: 100,
    previousPageX: 100,
    currentPageY: pageY,
    previousPageY,
    currentTimeStamp: Date.now(),
  };
  return {
    persist: () => undefined,
    nativeEvent: { pageX: 100, pageY, touches: [{}] },
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: Date.now(),
    },
  };
}

/** The responder system's negotiation: capture from the root, then bubble from the target. */
function findResponder(views: ReactTestInstance[], phase: "Start" | "Move", event: object) {
  return (
    views.findLast((view) => view.props[`on${phase}ShouldSetResponderCapture`]?.(event)) ??
    views.find((view) => view.props[`on${phase}ShouldSetResponder`]?.(event))
  );
}

/** Moves a finger down by `distance` from `target`, and lifts it. */
export async function dragDown(target: ReactTestInstance, distance: number) {
  const views = listHostAncestors(target);
  const step = distance / STEP_COUNT;
  let responder: ReactTestInstance | undefined;
  let event = buildTouchEvent(START_Y, START_Y);

  for (let index = 0; index <= STEP_COUNT; index += 1) {
    await act(async () => {
      if (index > 0) event = buildTouchEvent(START_Y + index * step, START_Y + (index - 1) * step);
      const candidates = responder ? views.slice(views.indexOf(responder) + 1) : views;
      const claimant = findResponder(candidates, index === 0 ? "Start" : "Move", event);
      if (claimant && responder?.props.onResponderTerminationRequest?.(event) !== false) {
        responder = claimant;
        responder.props.onResponderGrant?.(event);
      }
      if (index > 0) responder?.props.onResponderMove?.(event);
    });
    await advanceTime(STEP_MS);
  }
  await act(async () => void responder?.props.onResponderRelease?.(event));
}
