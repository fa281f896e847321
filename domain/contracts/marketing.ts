export const marketingCalls = {};
