import Ionicons from '@expo/vector-icons/Ionicons';
import type { IconName } from '@/constants/emblems';
import { colors } from '@/constants/theme';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = colors.brand }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
