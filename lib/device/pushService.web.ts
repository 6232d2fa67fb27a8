import type { PushService } from './pushTypes';

const nothing = async () => {};

export const pushService: PushService = {
  isAvailable: false,
  requestPermission: async () => false,
  hasPermission: async () => false,
  register: async () => null,
  onReceive: () => nothing,
  show: nothing,
  schedule: nothing,
  clear: nothing,
};
