import type { Demo } from './demo';

export async function seedEvents(demo: Demo) {}
