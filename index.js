import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createDevicePlatform } from "@/platform";

const platform = createDevicePlatform();

registerRootComponent(() => <App platform={platform} />);
