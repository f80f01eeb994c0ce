export const discoverContract = {};
