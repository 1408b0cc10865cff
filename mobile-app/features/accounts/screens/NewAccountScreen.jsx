import { useState } from 'react';

import { createId, useWorkspace } from '../../../services';
import { AccountForm } from '../components/AccountForm';

const DEFAULT_VALUES = {
  name: '',
  type: 'bank',
  visibility: 'household',
  archived: false,
  openingBalanceMinor: 0,
};

export function NewAccountScreen() {
  const { baseCurrency } = useWorkspace();
  const [accountId] = useState(createId);
  return (
    <AccountForm isNew defaultValues={{ ...DEFAULT_VALUES, accountId, currency: baseCurrency }} />
  );
}
