import { Button } from '@/components/ui/Button';
import { showErrorToast } from '@/components/ui/Toast';
import { useRequirePro } from '@/hooks/account/useRequirePro';
import { useFollow } from '@/hooks/social/useFollow';

interface FollowButtonProps {
  anglerId: string;
  size?: 'regular' | 'small';
}

export function FollowButton({ anglerId, size = 'small' }: FollowButtonProps) {
  const requirePro = useRequirePro();
  const { isFollowing, setFollowing } = useFollow(anglerId, showErrorToast);

  return isFollowing ? (
    <Button label="Unfollow" variant="secondary" size={size} onPress={() => setFollowing(false)} />
  ) : (
    <Button label="Follow" size={size} onPress={() => requirePro(() => setFollowing(true))} />
  );
}
