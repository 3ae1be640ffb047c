/** Props for a pressable link, radio button, checkbox or tab. A phone's system supplies their keys. */
export const roleKeys = {};
