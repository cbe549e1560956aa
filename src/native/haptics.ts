import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';

import type { HapticFeedback, Haptics } from '../platform';

const feedbackTypes: Record<HapticFeedback, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics: Haptics = {
  playFeedback: feedback => trigger(feedbackTypes[feedback]),
};
