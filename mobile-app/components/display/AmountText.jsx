import { PixelRatio, StyleSheet, View } from 'react-native';

import { typography } from '../../constants/theme';
import { useFormatAmount, useLayoutWidth } from '../../hooks';
import { AppText } from './AppText';

// The advance width of a bold tabular digit in the system fonts, relative to the font size.
const DIGIT_WIDTH_EM = 0.6;

/**
 * An amount in tabular figures, masked while the hideAmounts setting is on. Takes AppText's props.
 * @param props.tone An AppText tone, or 'auto': the income colour when positive, else the default.
 * @param props.showSign Prefixes a positive amount with "+".
 * @param props.shrinkToFit Fills the parent's width, and lowers the font size to stay on one line.
 */
export function AmountText({
  amountMinor,
  currency,
  showSign = false,
  shrinkToFit = false,
  variant = 'bodyStrong',
  tone,
  style,
  ...textProps
}) {
  const formatAmount = useFormatAmount();
  const signTone = amountMinor > 0 ? 'income' : 'default';
  const TextComponent = shrinkToFit ? FittedText : AppText;
  return (
    <TextComponent
      variant={variant}
      tone={tone === 'auto' ? signTone : tone}
      style={[styles.amount, style]}
      {...textProps}
    >
      {formatAmount(amountMinor, currency, { showSign })}
    </TextComponent>
  );
}

// Text's adjustsFontSizeToFit has no web implementation.
function FittedText({ variant, style, children, ...textProps }) {
  const [width, layoutProps] = useLayoutWidth();
  const fontSize = width / (children.length * DIGIT_WIDTH_EM);
  const isShrunk = width > 0 && fontSize < typography[variant].fontSize * PixelRatio.getFontScale();
  return (
    <View style={styles.fittedContainer} {...layoutProps}>
      <AppText
        variant={variant}
        numberOfLines={1}
        allowFontScaling={!isShrunk}
        style={[style, isShrunk && { fontSize: Math.min(fontSize, typography[variant].fontSize) }]}
        {...textProps}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  fittedContainer: { alignSelf: 'stretch' },
});
