import { registerRootComponent } from "expo";
import { createNativeServices } from "@/app/nativeServices";
import { AppRoot } from "@/app/AppRoot";
import { parseApiBaseUrl } from "@/app/apiBaseUrl";

const services = createNativeServices(parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <AppRoot services={services} />);
