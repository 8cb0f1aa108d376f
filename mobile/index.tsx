import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import { AppRoot } from "@/components/app/AppRoot";
import { nativeServices } from "@/lib/device/nativeServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is bundled");

void SplashScreen.preventAutoHideAsync();
nativeServices.deleteSharedFiles();
registerRootComponent(() => <AppRoot services={nativeServices} apiUrl={apiUrl} />);
