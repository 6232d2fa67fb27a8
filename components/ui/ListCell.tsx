import { createContext, type RefObject, use } from 'react';
import { View, type ViewProps } from 'react-native';

export const RowCount = createContext<RefObject<number>>({ current: 0 });

/** A row's size can be reported after the list has shrunk past it, which makes FlashList throw. */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const rowCount = use(RowCount);
  return <View {...props} onLayout={(event) => index < rowCount.current && onLayout?.(event)} />;
}
