import { PixelRatio } from 'react-native';

/** A length that holds text, grown by the phone's font size setting. */
export const withFontScale = (length: number): number => length * PixelRatio.getFontScale();
