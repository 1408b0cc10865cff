import { View } from 'react-native';

import { spacing } from '../../constants/theme';

/**
 * A vertical flex container. Takes View's props.
 * @param props.gap A spacing name (xxs, xs, sm, md, lg, xl) or a number.
 * @param props.align, props.justify, props.flex The alignItems, justifyContent and flex styles.
 */
export function Stack({ gap = 'md', align, justify, flex, style, ...viewProps }) {
  const gapSize = spacing[gap] ?? gap;
  const layout = {
    rowGap: gapSize,
    columnGap: gapSize,
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

/** A horizontal Stack with vertically centred children. `wrap` allows several lines. */
export function Row({ gap = 'sm', align = 'center', wrap = false, style, ...stackProps }) {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[layout, style]} {...stackProps} />;
}
