/// <reference types="expo/types" />
/// <reference types="uniwind/types" />

// The package points its per-icon types at files that it does not ship.
declare module "@tabler/icons-react-native/*" {
  import type { Icon } from "@tabler/icons-react-native";

  const icon: Icon;
  export default icon;
}

declare module "react-native/Libraries/Core/Devtools/getDevServer" {
  export default function getDevServer(): { url: string };
}
