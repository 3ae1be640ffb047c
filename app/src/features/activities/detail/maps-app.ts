import { Platform } from 'react-native';

export const MAPS_APP: 'apple' | 'android' | 'browser' =
  Platform.OS === 'ios' ? 'apple' : 'android';
