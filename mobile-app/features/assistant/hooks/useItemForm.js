import { valibotResolver } from '@hookform/resolvers/valibot';
import { formatDecimal, parseQuantity } from '@kinpurse/domain';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useLocale } from '../../../hooks';
import { useWorkspace } from '../../../services';

const toItemInput = ({ qty, estPrice, ...values }) => ({
  ...values,
  qty: parseQuantity(qty),
  estPrice: estPrice.amountMinor === null ? null : estPrice,
});

/** A form that edits a shopping `item`, and submits the output of `inputSchema`. */
export function useItemForm(item, inputSchema) {
  const locale = useLocale();
  const { baseCurrency } = useWorkspace();
  return useForm({
    resolver: valibotResolver(v.pipe(v.any(), v.transform(toItemInput), inputSchema)),
    defaultValues: {
      ...item,
      qty: item.qty ? formatDecimal(String(item.qty), { locale }) : '',
      estPrice: item.estPrice ?? { amountMinor: null, currency: baseCurrency },
    },
  });
}
