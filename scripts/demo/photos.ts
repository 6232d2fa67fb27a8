import type { Demo } from './demo';

export async function seedPhotos(demo: Demo) {}
