import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { useIsMotionReduced, useTheme } from '../../hooks';
import { Row, Stack } from '../layout/Stack';
import { PulsingView } from './PulsingView';

/** A pulsing block with the size of the content that is loading. */
export function Skeleton({ width = '100%', height = 16, radius = radii.sm, style }) {
  const { colors } = useTheme();
  const Block = useIsMotionReduced() ? View : PulsingView;
  return (
    <Block
      testID="skeleton"
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.track }, style]}
    />
  );
}

/** Placeholders in the shape of `rowCount` ListRows. */
export function SkeletonList({ rowCount = 4, style }) {
  const { t } = useTranslation('common');
  return (
    <Stack accessible role="progressbar" aria-label={t('states.loading')} gap={20} style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12}>
          <Skeleton width={40} height={40} radius={radii.pill} />
          <Stack flex={1} gap="sm">
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={10} />
          </Stack>
          <Skeleton width={56} height={14} />
        </Row>
      ))}
    </Stack>
  );
}
