import { useMemo } from 'react';

import { SYSTEM_FONT_FAMILY } from '../../constants/theme';
import { useTheme } from '../../hooks';

export function useChartTheme() {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      background: 'transparent',
      plotBackground: 'transparent',
      grid: colors.track,
      axis: colors.track,
      text: colors.textMuted,
      mutedText: colors.textMuted,
      series: [colors.primary],
      typography: { fontFamily: SYSTEM_FONT_FAMILY, axisLabelSize: 11 },
    }),
    [colors],
  );
}
