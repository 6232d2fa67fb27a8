import { Avatar } from '@/components/ui/Avatar';
import { useMe } from '@/lib/hooks/useMe';
import { useRemovePhoto } from '@/lib/hooks/usePictures';

import { EditablePicture } from './EditablePicture';

export function ProfilePhoto() {
  const { user } = useMe();
  const remove = useRemovePhoto();
  return (
    <EditablePicture use="photo" onRemove={user.photoUrl ? () => remove.mutateAsync({}) : undefined}>
      <Avatar person={user} size={96} />
    </EditablePicture>
  );
}
