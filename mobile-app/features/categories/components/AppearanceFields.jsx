import { CATEGORY_COLORS_BY_NAME, CATEGORY_ICONS } from '@kinpurse/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICON_COMPONENTS, IconCircle } from '../../../components';
import { ChoiceGrid } from './ChoiceGrid';

const OPTION_SIZE = 36;

export function ColorField(fieldProps) {
  const { t } = useTranslation('categories');
  const options = Object.entries(CATEGORY_COLORS_BY_NAME).map(([name, color]) => ({
    value: color,
    label: t(`colors.${name}`),
    content: <View style={[styles.swatch, { backgroundColor: color }]} />,
  }));
  return <ChoiceGrid options={options} {...fieldProps} />;
}

/** The selected icon is drawn in `color`. */
export function IconField({ color, ...fieldProps }) {
  const { t } = useTranslation('categories');
  const options = CATEGORY_ICONS.map((icon) => ({
    value: icon,
    label: t(`icons.${icon}`),
    content: (
      <IconCircle
        icon={CATEGORY_ICON_COMPONENTS[icon]}
        tone="secondary"
        color={icon === fieldProps.value ? color : undefined}
        size={OPTION_SIZE}
      />
    ),
  }));
  return <ChoiceGrid options={options} {...fieldProps} />;
}

const styles = StyleSheet.create({
  swatch: { width: OPTION_SIZE, height: OPTION_SIZE, borderRadius: OPTION_SIZE / 2 },
});
