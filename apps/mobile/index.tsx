import { registerRootComponent } from "expo";

import { createNativeGateways } from "./src/gateways/native";
import { App } from "./src/root/app";
import { prepareDevice } from "./src/root/prepare-device";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the API's address when the app is built");
}

const gateways = createNativeGateways({ apiUrl });

prepareDevice();
registerRootComponent(() => <App apiUrl={apiUrl} gateways={gateways} />);
