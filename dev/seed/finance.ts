import type { Demo } from '@dev/seed/demo';

export async function seedFinance(_demo: Demo) {}
