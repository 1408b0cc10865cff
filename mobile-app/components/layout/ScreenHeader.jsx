import { DrawerActions, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { navigateBack } from '../../hooks';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';

const LONG_TITLE_LENGTH = 16;

export function ScreenHeader({ title, subtitle, leading, onBack = navigateBack, actions }) {
  const { t } = useTranslation('common');
  return (
    <View style={styles.header}>
      {leading === 'menu' && <MenuButton label={t('actions.openMenu')} />}
      {leading === 'back' && (
        <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={onBack} />
      )}
      {leading === 'close' && <IconButton icon={X} label={t('actions.close')} onPress={onBack} />}
      <View style={[styles.titles, leading === 'none' && styles.titlesAtEdge]}>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE_LENGTH || subtitle ? 'subheading' : 'heading'}
          numberOfLines={subtitle ? 1 : 2}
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

function MenuButton({ label }) {
  const navigation = useNavigation();
  const openDrawer = () => navigation.dispatch(DrawerActions.openDrawer());
  return <IconButton icon={Menu} label={label} onPress={openDrawer} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.sm,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  titlesAtEdge: { paddingLeft: 12 },
});
