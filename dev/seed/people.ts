import type { Demo } from '@dev/seed/demo';

export async function seedPeople(_demo: Demo) {}
