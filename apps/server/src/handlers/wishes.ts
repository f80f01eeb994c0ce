export const wishesHandlers = {};
