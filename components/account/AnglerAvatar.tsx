import { Avatar } from '@/components/ui/Avatar';
import type { ColorName } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/media/usePhotoSource';
import type { Angler } from '@/services/api/schema';

interface AnglerAvatarProps {
  angler: Pick<Angler, 'displayName' | 'avatarUrl'>;
  size?: number;
  color?: ColorName;
}

export function AnglerAvatar({ angler, ...avatarProps }: AnglerAvatarProps) {
  const source = usePhotoSource(angler.avatarUrl, 'thumbnail');
  return <Avatar name={angler.displayName} imageUrl={source?.uri} {...avatarProps} />;
}
