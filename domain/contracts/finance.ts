export const financeCalls = {};

export const financeActions = {};
