import type { Demo } from './demo';

export async function seedSocial(demo: Demo) {}
