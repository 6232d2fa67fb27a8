import type { Demo } from './demo';

export async function seedBooking(demo: Demo) {}
