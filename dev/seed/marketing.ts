import type { Demo } from '@dev/seed/demo';

export async function seedMarketing(_demo: Demo) {}
