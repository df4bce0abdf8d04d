import { registerRootComponent } from "expo";
import { createNativeServices } from "@/app/nativeServices";
import { DevRoot } from "../panel/DevRoot";

const services = createNativeServices(String(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <DevRoot services={services} />);
