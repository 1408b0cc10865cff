import { workspaceChangesSchema } from '@kinpurse/domain';
import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useWorkspace } from '../../../services';
import { NameSheet } from './NameSheet';

export function HouseholdNameRow() {
  const { t } = useTranslation('settings');
  const { name } = useWorkspace();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={House}
        title={t('household.name')}
        subtitle={name}
        onPress={() => setIsEditing(true)}
      />
      <NameSheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('household.name')}
        name={name}
        fieldName="name"
        schema={workspaceChangesSchema}
        operation="updateWorkspace"
      />
    </>
  );
}
