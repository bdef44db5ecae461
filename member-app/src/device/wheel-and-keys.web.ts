import type * as native from './wheel-and-keys';

const STEP = 80;
const LINE_HEIGHT = 16;

export const addWheelAndKeyListeners: typeof native.addWheelAndKeyListeners = (
  view,
  { panBy, zoomBy },
) => {
  const frame = view as unknown as HTMLElement;
  const keys: Record<string, () => void> = {
    ArrowLeft: () => panBy({ x: STEP, y: 0 }),
    ArrowRight: () => panBy({ x: -STEP, y: 0 }),
    ArrowUp: () => panBy({ x: 0, y: STEP }),
    ArrowDown: () => panBy({ x: 0, y: -STEP }),
    '+': () => zoomBy(1.5),
    '=': () => zoomBy(1.5),
    '-': () => zoomBy(1 / 1.5),
  };
  const onKey = (event: KeyboardEvent): void => {
    const action = keys[event.key];
    // With a modifier, these keys zoom the page or go back.
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  };
  const onWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = frame.getBoundingClientRect();
    const pixels = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT);
    // A trackpad's pinch arrives as small turns of the wheel with Ctrl held.
    const factor = 2 ** (-pixels / (event.ctrlKey ? 100 : 300));
    zoomBy(factor, { x: event.clientX - left, y: event.clientY - top });
  };

  const listeners = new AbortController();
  frame.addEventListener('keydown', onKey, { signal: listeners.signal });
  frame.addEventListener('wheel', onWheel, { signal: listeners.signal, passive: false });
  return () => listeners.abort();
};
