import Download from 'lucide-react-native/icons/download';
import { useTransition } from 'react';

import { Button } from '../../../components';
import { showErrorToast } from '../../../hooks';
import { exportHouseholdJson } from '../../exports';

export function ExportButton(buttonProps) {
  const [isExporting, startExport] = useTransition();
  return (
    <Button
      variant="secondary"
      icon={Download}
      isLoading={isExporting}
      onPress={() => startExport(() => exportHouseholdJson().catch(showErrorToast))}
      {...buttonProps}
    />
  );
}
