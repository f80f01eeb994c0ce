export const listingsContract = {};
