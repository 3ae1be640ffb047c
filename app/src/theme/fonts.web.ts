import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { FONT } from './font-names';

/**
 * The page itself declares Inter (scripts/build/fonts.ts). Fetched from here, it leaves the line to
 * the script, and arrives while the first screen is being built.
 */
export function loadFonts(): Promise<void> {
  for (const family of Object.values(FONT))
    document.fonts.load(`1em ${family}`).catch(console.warn);
  return loadAsync(Feather.font);
}
