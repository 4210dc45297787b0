import { checkNativeBundles } from "./native-bundles";
import { checkNativeConfig } from "./native-config";

checkNativeConfig();
checkNativeBundles();
