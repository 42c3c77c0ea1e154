import { memo, type ReactElement } from 'react';
import Svg, { Path, Text as SvgText, type PathProps } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context.tsx';
import { TYPOGRAPHY, type ColorName } from '../../theme/tokens.ts';
import type { EngravedLine, EngravedPath } from './engraving/engraving.ts';

/** Staff lines are fainter than notes, so that note heads stand out at small sizes. */
const STAFF_OPACITY = 0.55;

interface StaffLineProps {
  line: EngravedLine;
  engravingWidth: number;
  color?: ColorName;
}

/** One line of music, scaled to fit its parent. */
export const StaffLine = memo(function StaffLine({
  line,
  engravingWidth,
  color = 'text',
}: StaffLineProps): ReactElement {
  const foregroundColor = useTheme().colors[color];
  const propsByPaint: Record<EngravedPath['paint'], PathProps> = {
    staff: { fill: foregroundColor, fillOpacity: STAFF_OPACITY },
    fill: { fill: foregroundColor },
    stroke: { fill: 'none', stroke: foregroundColor },
  };
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 ${line.top} ${engravingWidth} ${line.height}`}
      preserveAspectRatio="xMinYMid meet"
    >
      {line.paths.map(({ paint, pathData, transform }, pathIndex) => (
        <Path key={pathIndex} d={pathData} transform={transform} {...propsByPaint[paint]} />
      ))}
      {line.labels.map((label, labelIndex) => (
        <SvgText
          key={labelIndex}
          transform={`translate(${label.x} ${label.y})`}
          textAnchor={label.anchor}
          fontSize={label.fontSize}
          fontFamily={TYPOGRAPHY.label.fontFamily}
          fill={foregroundColor}
        >
          {label.text}
        </SvgText>
      ))}
    </Svg>
  );
});
