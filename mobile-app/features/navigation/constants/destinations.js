import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Crown from 'lucide-react-native/icons/crown';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

export const TABS = [
  { routeName: 'index', icon: House, labelKey: 'tabs.home' },
  { routeName: 'transactions', icon: ReceiptText, labelKey: 'tabs.transactions' },
  { routeName: 'insights', icon: ChartPie, labelKey: 'tabs.insights' },
  { routeName: 'shopping', icon: ShoppingBasket, labelKey: 'tabs.shopping' },
];

export const DRAWER_GROUPS = [
  {
    titleKey: 'drawer.money',
    links: [
      { href: '/accounts', icon: Wallet, labelKey: 'drawer.accounts' },
      {
        href: '/scheduled',
        icon: CalendarClock,
        labelKey: 'drawer.scheduled',
        showsDueCount: true,
      },
      { href: '/budgets', icon: Gauge, labelKey: 'drawer.budgets' },
      { href: '/goals', icon: PiggyBank, labelKey: 'drawer.goals' },
      { href: '/assistant', icon: Sparkles, labelKey: 'drawer.assistant' },
    ],
  },
  {
    titleKey: 'drawer.household',
    links: [
      { href: '/members', icon: Users, labelKey: 'drawer.members' },
      { href: '/categories', icon: Tags, labelKey: 'drawer.categories' },
      { href: '/premium', icon: Crown, labelKey: 'drawer.premium' },
      { href: '/settings', icon: Settings, labelKey: 'drawer.settings' },
    ],
  },
];
