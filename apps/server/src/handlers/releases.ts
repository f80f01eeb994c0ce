export const releasesHandlers = {};
