/** Phones have no wheel. */
export function useWheelZoom() {}
