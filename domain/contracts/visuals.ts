export const visualsCalls = {};

export const visualsActions = {};
