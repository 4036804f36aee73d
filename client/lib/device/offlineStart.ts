/** A phone app is already on the device. */
export const prepareOfflineStart = async (): Promise<void> => undefined;
