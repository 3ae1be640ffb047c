/** A phone's app is already on the device. */
export function keepAppOnDevice(): void {}
