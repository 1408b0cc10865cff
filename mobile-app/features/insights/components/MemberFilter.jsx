import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Avatar, Chip, ChipRow } from '../../../components';

/** Chooses one of `members`, or the whole household as an undefined `memberId`. */
export function MemberFilter({ members, memberId, onChange }) {
  const { t } = useTranslation('insights');
  return (
    <ChipRow role="radiogroup" aria-label={t('filter.label')}>
      <Chip
        role="radio"
        icon={Users}
        label={t('filter.household')}
        isSelected={!memberId}
        onPress={() => onChange(undefined)}
      />
      {members.map(({ userId, displayName }) => (
        <Chip
          key={userId}
          role="radio"
          leading={<Avatar name={displayName} size={22} />}
          label={displayName}
          isSelected={userId === memberId}
          onPress={() => onChange(userId)}
        />
      ))}
    </ChipRow>
  );
}
