export const feedContract = {};
