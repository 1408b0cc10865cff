import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Wallet from 'lucide-react-native/icons/wallet';

export const ACCOUNT_TYPE_ICONS = {
  bank: Landmark,
  card: CreditCard,
  cash: Banknote,
  savings: PiggyBank,
  other: Wallet,
};
