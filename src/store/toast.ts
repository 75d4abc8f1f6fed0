import { create } from 'zustand';

export const useToast = create<{ message: string | null }>(() => ({
  message: null,
}));

/** A passing confirmation at the foot of the screen. */
export function showToast(message: string): void {
  useToast.setState({ message });
}
