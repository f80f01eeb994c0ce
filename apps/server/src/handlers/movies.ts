export const moviesHandlers = {};
