export const crmCalls = {};

export const crmActions = {};
