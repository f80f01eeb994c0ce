import Constants from "expo-constants";

const configured: string | undefined = Constants.expoConfig?.extra?.serverUrl;

/** With no address set, a development build looks on the machine that serves its code. */
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";

export const SERVER_ORIGIN: string =
  configured?.replace(/\/+$/, "") ?? `http://${developmentHost}:3000`;
