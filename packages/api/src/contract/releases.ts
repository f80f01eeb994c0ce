export const releasesContract = {};
