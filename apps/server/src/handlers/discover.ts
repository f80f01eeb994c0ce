export const discoverHandlers = {};
