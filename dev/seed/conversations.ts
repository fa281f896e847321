import type { Demo } from '@dev/seed/demo';

export async function seedConversations(_demo: Demo) {}
