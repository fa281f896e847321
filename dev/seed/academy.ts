import type { Demo } from '@dev/seed/demo';

export async function seedAcademy(_demo: Demo) {}
