/** The server that serves the page is the one that it talks to. */
export const SERVER_ORIGIN: string = window.location.origin;
