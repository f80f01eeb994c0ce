export const moviesContract = {};
