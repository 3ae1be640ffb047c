/** FlashList's own cell serves on a phone. */
export const ListCell = undefined;
