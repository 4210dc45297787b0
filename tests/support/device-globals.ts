// React Native defines this on a device, but its Jest preset does not. Without it, the router
// assumes server rendering and runs its layout effects as passive effects.
Object.defineProperty(globalThis, "navigator", {
  value: { product: "ReactNative" },
  configurable: true,
});

// Hermes has no global `crypto`.
delete globalThis.crypto;
