import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, CountBadge, ListRow, Logo } from '../../../components';
import { sizes, spacing } from '../../../constants/theme';
import { useTheme } from '../../../hooks';
import { useWorkspace } from '../../../services';
import { useDueCount } from '../../schedules';
import { DRAWER_GROUPS } from '../constants/destinations';

export function DrawerContent({ onNavigate }) {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const workspace = useWorkspace();
  const dueCount = useDueCount();

  function openLink(href) {
    onNavigate();
    router.navigate(href);
  }

  const renderLink = ({ href, icon: Icon, labelKey, showsDueCount }) => (
    <ListRow
      key={href}
      title={t(labelKey)}
      leading={<Icon size={22} color={colors.primaryText} />}
      {...(showsDueCount &&
        dueCount > 0 && {
          trailing: <CountBadge count={dueCount} />,
          'aria-label': `${t(labelKey)}, ${t('common:dueCount', { count: dueCount })}`,
        })}
      showChevron={false}
      style={styles.link}
      onPress={() => openLink(href)}
    />
  );

  return (
    <ScrollView
      contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md }}
    >
      <View style={styles.header}>
        <Logo size={48} />
        <View style={styles.names}>
          <AppText variant="heading">{t('common:appName')}</AppText>
          <AppText variant="bodySmall" tone="secondary" numberOfLines={2}>
            {workspace.name}
          </AppText>
        </View>
      </View>
      {DRAWER_GROUPS.map(({ titleKey, links }) => (
        <View key={titleKey}>
          <AppText variant="captionStrong" tone="muted" style={styles.groupTitle}>
            {t(titleKey)}
          </AppText>
          {links.map(renderLink)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 20,
    paddingTop: spacing.lg,
  },
  names: { flex: 1 },
  groupTitle: { paddingHorizontal: 20, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  link: { gap: spacing.md, minHeight: sizes.touchTarget, paddingHorizontal: 20 },
});
