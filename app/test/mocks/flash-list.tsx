// FlashList draws nothing until it is measured, and nothing is measured under jest.
import { FlatList } from 'react-native';

export function FlashList({ maintainVisibleContentPosition, ...props }) {
  return <FlatList initialNumToRender={100} {...props} />;
}
