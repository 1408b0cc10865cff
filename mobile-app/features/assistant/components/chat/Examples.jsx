import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Coffee from 'lucide-react-native/icons/coffee';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, ListRow } from '../../../../components';

const EXAMPLE_ICONS = {
  expense: Coffee,
  shopping: ShoppingBasket,
  spending: ChartPie,
  budget: Wallet,
  due: CalendarClock,
};

/** Example requests. With `onSelect(text)`, each is a button. */
export function Examples({ onSelect }) {
  const { t } = useTranslation('assistant');
  return (
    <Card variant="list">
      {Object.entries(EXAMPLE_ICONS).map(([name, icon]) => {
        const text = t(`examples.${name}`);
        return (
          <ListRow
            key={name}
            leading={<IconCircle icon={icon} size={32} />}
            title={text}
            titleLineCount={3}
            showChevron={false}
            onPress={onSelect && (() => onSelect(text))}
          />
        );
      })}
    </Card>
  );
}
