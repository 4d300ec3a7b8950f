import { useEffect } from 'react';
import { fromPaneCenter, zoomed } from '../../utils/viewerGeometry';

const PIXELS_TO_DOUBLE = { wheel: 300, trackpadPinch: 70 };
const REST_MS = 250;

/** Zooms about the pointer. `camera` is the `moves` of useCamera. */
export function useWheelZoom({ stage, stageRef, camera }) {
  useEffect(() => {
    const element = stageRef.current;
    let restTimer;

    function zoom(event) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const focus = fromPaneCenter(stage, { x: event.clientX - left, y: event.clientY - top });
      const growth = 2 ** (-event.deltaY / PIXELS_TO_DOUBLE[event.ctrlKey ? 'trackpadPinch' : 'wheel']);
      const from = camera.current();
      // A wheel coasts, so it would always overshoot the fitted result.
      const leastZoom = from.zoom >= 1 ? 1 : 0;
      camera.jumpTo(zoomed(stage, from, Math.max(leastZoom, from.zoom * growth), focus));
      clearTimeout(restTimer);
      restTimer = setTimeout(camera.rest, REST_MS);
    }

    // React's own wheel listener is passive, and could not keep the page from zooming too.
    element.addEventListener('wheel', zoom, { passive: false });
    return () => element.removeEventListener('wheel', zoom);
  }, [stage, stageRef, camera]);
}
