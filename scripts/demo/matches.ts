import type { Demo } from './demo';

export async function seedMatches(demo: Demo) {}
