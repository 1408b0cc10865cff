import { DrawerActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { TabScreenContext } from '../../context/TabScreenContext';
import { navigateBack } from '../../hooks';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { CountBadge } from '../display/CountBadge';

const LONG_TITLE_LENGTH = 16;

export function ScreenHeader({ title, subtitle, leading, onBack = navigateBack, actions }) {
  const { t } = useTranslation('common');
  return (
    <View style={styles.header}>
      {leading === 'menu' && <MenuButton />}
      {leading === 'back' && (
        <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={onBack} />
      )}
      {leading === 'close' && <IconButton icon={X} label={t('actions.close')} onPress={onBack} />}
      <View style={[styles.titles, leading === 'none' && styles.titlesAtEdge]}>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH || subtitle ? 'subheading' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

function MenuButton() {
  const { t } = useTranslation('common');
  const dueCount = useContext(TabScreenContext)?.dueCount ?? 0;
  const navigation = useNavigation();
  const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
  const dueSuffix = dueCount > 0 ? `, ${t('dueCount', { count: dueCount })}` : '';
  return (
    <IconButton icon={Menu} label={t('actions.openMenu') + dueSuffix} onPress={openDrawer}>
      <CountBadge count={dueCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  titles: { flex: 1, padding: spacing.xs },
  badge: { position: 'absolute', top: 2, right: 2 },
  titlesAtEdge: { paddingLeft: 12 },
});
