export const assistantCalls = {};

export const assistantActions = {};
