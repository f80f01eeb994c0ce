export const chatContract = {};
