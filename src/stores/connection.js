import { create } from 'zustand';
import { watchForeground, watchOnline } from '../services/connectivity';

/** `session` is 'connecting', 'ready', 'retrying' or 'signedOut'. */
export const useConnection = create(() => ({ isOnline: true, isInFront: true, session: 'connecting' }));

/** 'offline', or else the state of the session. Only 'ready' may spend or buy. */
export const selectLink = ({ isOnline, session }) => (isOnline ? session : 'offline');
export const useLink = () => useConnection(selectLink);

export function watchConnection() {
  const stops = [
    watchOnline((isOnline) => useConnection.setState({ isOnline })),
    watchForeground((isInFront) => useConnection.setState({ isInFront })),
  ];
  return () => stops.forEach((stop) => stop());
}
