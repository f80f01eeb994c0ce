export const insightsHandlers = {};
