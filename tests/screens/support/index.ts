export { openApp, restartApp, setAppState } from './app';
export { localPush } from './localPush';
export { network } from './network';
export { NOW, server } from './server';
export { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
