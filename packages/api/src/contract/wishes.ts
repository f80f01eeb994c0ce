export const wishesContract = {};
