export const conversationsCalls = {};
