import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefCallback,
} from "react";
import {
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type ViewStyle,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { GAP } from "@/theme/metrics";
import { PressListenerContext } from "./Touchable";

/** Lets one validation render and lay out all of its errors before they are measured. */
const LAYOUT_DELAY_MS = 100;

interface ErrorScroll {
  /** Scrolls `view` into the viewport, and returns the function that removes it again. */
  addError(view: View): () => void;
  /** Scrolls to the first error, unless one is visible. */
  revealErrors(): void;
}

interface ScrollProps {
  ref: RefCallback<ScrollView>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** In window coordinates. */
interface Span {
  top: number;
  bottom: number;
}

export const ErrorScrollContext = createContext<ErrorScroll | null>(null);

function measureSpan(view: Pick<View, "measureInWindow">): Promise<Span> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

/** The shortest scroll that shows `span`. Of a taller one it shows the end, where the message is. */
function computeScrollDistance(span: Span, viewport: Span): number {
  const distanceToBottom = span.bottom + GAP - viewport.bottom;
  if (span.bottom > viewport.bottom) return distanceToBottom;
  return span.top < viewport.top ? Math.max(span.top - GAP - viewport.top, distanceToBottom) : 0;
}

function createErrorScroll(): { errorScroll: ErrorScroll; scrollProps: ScrollProps } {
  const errorViews = new Set<View>();
  const pendingViews = new Set<View>();
  let scrollView: ScrollView | null = null;
  let scrollOffset = 0;

  async function scrollToPendingViews(): Promise<void> {
    const views = [...pendingViews].filter((view) => errorViews.has(view));
    pendingViews.clear();
    const scrollHost = scrollView?.getNativeScrollRef();
    if (!scrollHost || views.length === 0) return;

    const viewport = await measureSpan(scrollHost);
    if (KeyboardController.isVisible()) viewport.bottom -= KeyboardController.state().height;
    const spans = await Promise.all(views.map(measureSpan));
    const distances = spans
      .sort((first, second) => first.top - second.top)
      .map((span) => computeScrollDistance(span, viewport));
    if (!distances.includes(0))
      scrollView?.scrollTo({ y: Math.max(0, scrollOffset + distances[0]!) });
  }

  function revealViews(views: Iterable<View>): void {
    for (const view of views) pendingViews.add(view);
    if (pendingViews.size > 0) setTimeout(scrollToPendingViews, LAYOUT_DELAY_MS);
  }

  return {
    errorScroll: {
      addError(view) {
        errorViews.add(view);
        revealViews([view]);
        return () => void errorViews.delete(view);
      },
      revealErrors: () => revealViews(errorViews),
    },
    scrollProps: {
      ref: (instance) => void (scrollView = instance),
      onScroll: (event) => void (scrollOffset = event.nativeEvent.contentOffset.y),
    },
  };
}

/** Give `scrollProps` to a scroll view, and `errorScroll` to an `ErrorScrollContext` in it. */
export function useErrorScroll(): ReturnType<typeof createErrorScroll> {
  return useMemo(() => createErrorScroll(), []);
}

interface ErrorAnchorProps {
  /** The view is scrolled into sight when this appears or changes. */
  error: string | undefined;
  style?: ViewStyle;
  children: ReactNode;
}

export function ErrorAnchor({ error, style, children }: ErrorAnchorProps): ReactElement {
  const errorScroll = useContext(ErrorScrollContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (error && viewRef.current) return errorScroll?.addError(viewRef.current);
  }, [error, errorScroll]);

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
    </View>
  );
}

/** A press inside it shows the errors again, since a repeated submission does not change them. */
export function SubmitArea({ children }: { children: ReactNode }): ReactElement {
  const errorScroll = useContext(ErrorScrollContext);
  return (
    <PressListenerContext value={errorScroll?.revealErrors ?? null}>
      {children}
    </PressListenerContext>
  );
}
