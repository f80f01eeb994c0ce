export const itemsHandlers = {};
