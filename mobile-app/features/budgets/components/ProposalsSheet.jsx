import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountText,
  AppText,
  CategoryIcon,
  ListRow,
  OfflineNotice,
  OnlineButton,
  Row,
  Sheet,
} from '../../../components';
import { playSuccessHaptic, showErrorToast, useFormatAmount, useTheme } from '../../../hooks';
import { useOperation, useWorkspace } from '../../../services';

/** Sets the selected `proposals` as limits from `month` on. All start selected. */
export function ProposalsSheet({ isOpen, onClose, month, proposals }) {
  const { t } = useTranslation('budgets');
  const { baseCurrency } = useWorkspace();
  const { run, isPending } = useOperation('saveBudgets');
  const [excludedIds, setExcludedIds] = useState([]);
  const selectedProposals = proposals.filter(({ category }) => !excludedIds.includes(category.id));

  function toggleCategory(categoryId) {
    setExcludedIds((ids) =>
      ids.includes(categoryId) ? ids.filter((id) => id !== categoryId) : [...ids, categoryId],
    );
  }

  async function saveProposals() {
    const budgets = selectedProposals.map(({ category, limitMinor }) => ({
      categoryId: category.id,
      fromMonth: month,
      limitMinor,
      currency: baseCurrency,
    }));
    await run({ budgets });
    playSuccessHaptic();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('proposals.title')}
      isDismissible={!isPending}
      footer={
        <OnlineButton
          label={t('proposals.save', { count: selectedProposals.length })}
          isLoading={isPending}
          disabled={selectedProposals.length === 0}
          onPress={() => saveProposals().catch(showErrorToast)}
        />
      }
    >
      <OfflineNotice message={t('offline')} />
      <AppText variant="bodySmall" tone="secondary">
        {t('proposals.explanation')}
      </AppText>
      <View>
        {proposals.map((proposal) => (
          <ProposalRow
            key={proposal.category.id}
            {...proposal}
            currency={baseCurrency}
            isSelected={selectedProposals.includes(proposal)}
            onPress={() => toggleCategory(proposal.category.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function ProposalRow({ category, averageMinor, limitMinor, currency, isSelected, onPress }) {
  const { t } = useTranslation('budgets');
  const { colors } = useTheme();
  const formatAmount = useFormatAmount();
  const SelectionIcon = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      isInset={false}
      leading={<CategoryIcon category={category} />}
      title={category.name}
      subtitle={t('proposals.average', { amount: formatAmount(averageMinor, currency) })}
      trailing={
        <Row>
          <AmountText
            amountMinor={limitMinor}
            currency={currency}
            tone={isSelected ? 'default' : 'muted'}
          />
          <SelectionIcon size={24} color={isSelected ? colors.primary : colors.textMuted} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
