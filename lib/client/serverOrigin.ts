import { Platform } from 'react-native';

import { buildSettings } from '@/lib/device/buildSettings';

import { ApiError } from './ApiError';

const DEVELOPMENT_SERVER = 'http://localhost:4000';

/** Where the server is, with no slash at the end. A release build for phones accepts only HTTPS. */
export function serverOrigin() {
  const configured = buildSettings.serverUrl?.trim().replace(/\/+$/, '');
  if (__DEV__) return configured || DEVELOPMENT_SERVER;
  if (Platform.OS === 'web') return window.location.origin;
  if (!configured || !/^https:\/\//i.test(configured)) throw new ApiError({ code: 'server_not_set' });
  return configured;
}
