import Constants from "expo-constants";
import getDevServer from "react-native/Libraries/Core/Devtools/getDevServer";

const configured: string | undefined = Constants.expoConfig?.extra?.serverUrl;

/** With no address set, a development build looks on the machine that serves its code. */
export const SERVER_ORIGIN: string =
  configured?.replace(/\/+$/, "") || `http://${new URL(getDevServer().url).hostname}:3000`;
