import { Icon, type IconName } from '@/components/ui/Icon';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** A hint at the end of a `ListRow`. Omitted with large text, where the row would give it a line of its own. */
export function TrailingIcon({ name }: { name: IconName }) {
  return !useIsLargeText() && <Icon name={name} color="textMuted" />;
}
