import { createContext, useContext } from 'react';

interface ControlHaptics {
  playFeedback: (feedback: 'selection' | 'impact') => void;
}

/** Gives controls the platform's haptics. Without a provider, they play none. */
export const HapticsContext = createContext<ControlHaptics>({ playFeedback: () => {} });

export function useHaptics(): ControlHaptics {
  return useContext(HapticsContext);
}
