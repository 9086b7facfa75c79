import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { showErrorToast } from '@/components/ui/Toast';
import { useRequirePro } from '@/hooks/account/useRequirePro';
import { useReaction } from '@/hooks/social/useReaction';
import type { Post } from '@/services/api/schema';

const REACTIONS = [
  { kind: 'like', label: 'Like', icon: 'thumb-up-outline', color: 'info' },
  { kind: 'fire', label: 'Fire', icon: 'fire', color: 'warning' },
  { kind: 'wow', label: 'Wow', icon: 'emoticon-excited-outline', color: 'primary' },
] as const;

export function ReactionBar({ post }: { post: Post }) {
  const requirePro = useRequirePro();
  const { reactionCounts, ownReaction, toggleReaction } = useReaction(post, showErrorToast);

  return (
    <Row isWrapping>
      {REACTIONS.map(({ kind, label, icon, color }) => (
        <Chip
          key={kind}
          variant="tinted"
          icon={icon}
          color={color}
          label={String(reactionCounts[kind])}
          aria-label={`${label}, ${reactionCounts[kind]}`}
          isSelected={ownReaction === kind}
          onPress={() => requirePro(() => toggleReaction(kind))}
        />
      ))}
    </Row>
  );
}
