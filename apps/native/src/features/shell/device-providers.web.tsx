// A browser needs neither provider, and leaving them out keeps two libraries from the first load.
export { Fragment as DeviceProviders } from "react";
