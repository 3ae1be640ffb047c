import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { create } from 'zustand';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/stores/toast';
import { lookIn } from './changes';
import { useMemory } from './memory';
import { useStoredSearch } from './search';

const TIMEOUT_MS = 15_000;

/** `refusals` counts up, so that the map can fall back each time. */
export const useNearMe = create(() => ({ busy: false, refusals: 0 }));

// About a kilometre: enough to find dives, and too coarse to find a house.
const coarse = (degrees: number): number => Math.round(degrees * 100) / 100;

async function locate(): Promise<{ lat: number; lon: number } | 'denied' | 'failed'> {
  if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
  let timer: ReturnType<typeof setTimeout> | undefined;
  const fix = await Promise.race([
    getCurrentPositionAsync({ accuracy: Accuracy.Low }),
    new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), TIMEOUT_MS))),
  ]).finally(() => clearTimeout(timer));
  return fix ? { lat: coarse(fix.coords.latitude), lon: coarse(fix.coords.longitude) } : 'failed';
}

/** The only place where Discover asks for the device's position. */
export async function searchNearMe(): Promise<void> {
  if (useNearMe.getState().busy) return;
  const before = useStoredSearch.getState().where;
  useNearMe.setState({ busy: true });
  const outcome = await locate().catch(() => 'failed' as const);
  useNearMe.setState({ busy: false });
  // A place that was chosen during the wait stands.
  if (useStoredSearch.getState().where !== before) return;
  if (typeof outcome === 'string') {
    showToast(i18n.t(`discover.nearMe.${outcome}`));
    useNearMe.setState(({ refusals }) => ({ refusals: refusals + 1 }));
    return;
  }
  useMemory.setState({ hasLocated: true });
  lookIn({ kind: 'device', label: '', extent: null, ...outcome });
}
