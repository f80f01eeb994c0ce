export const itemsContract = {};
