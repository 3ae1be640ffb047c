// Only the phone's bottom sheet needs gesture handling.
export { View as GestureRoot } from 'react-native';
