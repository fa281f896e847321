export const projectsCalls = {};

export const projectsActions = {};
