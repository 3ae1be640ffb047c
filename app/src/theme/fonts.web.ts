import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

/** The page itself declares Inter: see scripts/build/fonts.ts. */
export function loadFonts(): Promise<void> {
  return loadAsync(Feather.font);
}
