import type { Demo } from '@dev/seed/demo';

export async function seedVisuals(_demo: Demo) {}
