import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.brand} />
      <Rect x={20} y={23} width={60} height={14} rx={7} fill={colors.accent} />
      <Rect x={31} y={43} width={38} height={14} rx={7} fill={colors.onHeader} />
      <Rect x={40} y={63} width={20} height={14} rx={7} fill={colors.brandLight} />
    </Svg>
  );
}
