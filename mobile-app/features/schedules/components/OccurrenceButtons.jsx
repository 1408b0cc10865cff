import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../../../components';
import { useFormatDate } from '../../../hooks';
import { useTransactionLabels } from '../../transactions';

export function OccurrenceButtons({ occurrence, actions, style }) {
  const { t } = useTranslation('schedules');
  const name = useTransactionLabels(occurrence).title;
  const date = useFormatDate()(occurrence.date, 'short');
  const { pendingAction, isDisabled } = actions;

  function getButtonProps(actionName) {
    const label = t(`occurrence.${actionName}`);
    const isLoading =
      pendingAction?.occurrenceId === occurrence.id && pendingAction.actionName === actionName;
    return {
      label,
      'aria-label': t('occurrence.actionLabel', { action: label, name, date }),
      isLoading,
      disabled: isDisabled && !isLoading,
      size: 'small',
      style: styles.button,
    };
  }

  return (
    <Row wrap style={style}>
      <Button
        {...getButtonProps('skip')}
        variant="outline"
        onPress={() => actions.skipOccurrence(occurrence, name)}
      />
      <Button
        {...getButtonProps('edit')}
        variant="outline"
        onPress={() => actions.editOccurrence(occurrence)}
      />
      <Button
        {...getButtonProps('post')}
        icon={Check}
        onPress={() => actions.postOccurrence(occurrence, name)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
