import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Ignores changes while another screen is in front, so that an edit there computes nothing here. */
export default function useFocusedValue(value) {
  const isFocused = useIsFocused();
  const [cachedValue, setCachedValue] = useState(value);
  if (isFocused && value !== cachedValue) setCachedValue(value);
  return isFocused ? value : cachedValue;
}
