import type { TapOptions } from './useTap';

const isMeant = () => true;
const once = { props: { dataSet: { taps: 'one' } }, isMeant };
const repeatedly = { props: { dataSet: { taps: 'many' } }, isMeant };

/** In a browser, `TapGuard` stops a stray tap before it reaches the control. */
export const useTap = ({ repeats }: TapOptions) => (repeats ? repeatedly : once);
