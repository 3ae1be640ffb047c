import { parseDecimal } from '@dive/core/contract';
import { GAS_DEFAULTS, gasInput, type GasInputName } from '@dive/core/gas';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import * as z from 'zod';
import { createDeviceStore } from '@/stores/device-store';

const DEFAULT_CYLINDER_L = 12;

/** An input as it was typed. One that is stored damaged or out of range starts afresh. */
function typed(name: GasInputName, initial: number | '' = ''): z.ZodCatch<z.ZodString> {
  return z
    .string()
    .refine((text) => gasInput(name).safeParse(parseDecimal(text)).success)
    .catch(String(initial));
}

const entries = z.object({
  ...(Object.fromEntries(
    Object.entries(GAS_DEFAULTS).map(([name, value]) => [name, typed(name as GasInputName, value)]),
  ) as Record<keyof typeof GAS_DEFAULTS, ReturnType<typeof typed>>),
  cylinderL: typed('cylinderL', DEFAULT_CYLINDER_L),
  o2: typed('o2'),
  bestMixDepthM: typed('depthM'),
  gasCheckDepthM: typed('depthM'),
  rockBottomDepthM: typed('depthM'),
  trimix: z.boolean().catch(false),
});

export type EntryName = Exclude<keyof z.output<typeof entries>, 'trimix'>;

/** The calculators' inputs and settings, which never leave the device. */
export const useEntries = createDeviceStore('calculators', entries);

export function resetEntries(): void {
  useEntries.setState(useEntries.getInitialState());
}

/** Fills in the depth that a link brings, such as an activity's, in all three calculators. */
export function useLinkedDepth(): void {
  const { depth } = useLocalSearchParams<{ depth?: string }>();
  useEffect(() => {
    if (depth)
      useEntries.setState({ bestMixDepthM: depth, gasCheckDepthM: depth, rockBottomDepthM: depth });
  }, [depth]);
}
