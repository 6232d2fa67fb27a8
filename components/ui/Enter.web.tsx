import { View } from 'react-native';

import type { EnterProps } from './Enter';

/** public/index.html animates whatever has a `data-enter`, off the main thread. */
export function Enter({ motion, ...props }: EnterProps) {
  return <View {...props} {...{ dataSet: { enter: motion } }} />;
}
