import Ionicons from '@expo/vector-icons/Ionicons';

import { useToneColor } from './AppText';

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, tone, color }) {
  const toneColor = useToneColor(tone);
  return <Ionicons name={name} size={size} color={color ?? toneColor} aria-hidden />;
}
