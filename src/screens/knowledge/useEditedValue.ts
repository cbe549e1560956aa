import { useState } from 'react';

/** State that shows an edit before it is saved, and adopts `savedValue` whenever that changes. */
export function useEditedValue<Value>(savedValue: Value) {
  const [value, setValue] = useState(savedValue);
  const [previousSavedValue, setPreviousSavedValue] = useState(savedValue);
  if (savedValue !== previousSavedValue) {
    setPreviousSavedValue(savedValue);
    setValue(savedValue);
  }
  return [value, setValue] as const;
}
