import { create } from 'zustand';

export const HOME = 'home';

/** Where Find a partner looks: a trip's id, or `HOME`. Left unset, it is the next trip. */
export const useChosenPlace = create<{ chosen?: string }>(() => ({}));

export function choosePlace(chosen: string | undefined): void {
  useChosenPlace.setState({ chosen });
}
