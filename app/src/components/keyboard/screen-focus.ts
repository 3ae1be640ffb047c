/** A phone's navigator moves the focus itself. */
export function useScreenFocus(): undefined {}
