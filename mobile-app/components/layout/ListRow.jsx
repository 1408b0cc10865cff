import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { IconCircle } from '../display/IconCircle';

const MIN_TEXT_WIDTH = 88;

/**
 * One row of a `<Card variant="list">`; a button when it has `onPress`.
 * @param props.icon A lucide component, drawn in an IconCircle of `tone`. `leading` takes any element.
 * @param props.subtitle A string or an element. `children` go below it.
 * @param props.trailing An element at the end, such as an AmountText.
 * @param props.showChevron By default, true for a pressable row without `trailing`.
 * @param props.isInset False removes the horizontal padding, inside a padded Card or a Sheet.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  trailing,
  onPress,
  showChevron = Boolean(onPress) && !trailing,
  isInset = true,
  titleLineCount = 2,
  style,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={[styles.row, isInset && styles.inset, style]}
      {...(onPress && { onPress, feedback: 'opacity' })}
      {...viewProps}
    >
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText numberOfLines={titleLineCount} style={styles.title}>
            {title}
          </AppText>
          {typeof subtitle === 'string'
            ? subtitle !== '' && (
                <AppText variant="bodySmall" tone="muted">
                  {subtitle}
                </AppText>
              )
            : subtitle}
          {children}
        </View>
        {trailing}
      </View>
      {showChevron && <ChevronRight size={18} color={colors.textMuted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 10 },
  inset: { paddingHorizontal: spacing.md },
  // A wide trailing element wraps to a second line instead of leaving the text no room.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
  title: { fontWeight: '500' },
});
