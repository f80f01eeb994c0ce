export const listingsHandlers = {};
