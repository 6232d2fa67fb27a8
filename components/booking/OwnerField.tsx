import { MemberPicker } from '@/components/people/MemberPicker';
import { PickerField } from '@/components/ui/PickerField';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import type { Person } from '@/types/people';

/** For admins: the member who will own the booking. */
export function OwnerField({ value, onChange }: { value: Person; onChange: (owner: Person) => void }) {
  const { t, nameOf } = useText();
  const isOwn = value.id === useMe().user.id;
  const label = t('booking.book.owner');
  return (
    <PickerField
      label={label}
      hint={isOwn ? undefined : t('booking.book.ownerHint')}
      icon="person-outline"
      shown={isOwn ? t('common.you') : nameOf(value)}
      renderSheet={(close) => (
        <MemberPicker
          visible
          title={label}
          onPick={([member]) => member && onChange(member.user)}
          onClose={close}
        />
      )}
    />
  );
}
