import type { ReactNode } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { getPathPaint, type PageScene } from '@/lib/print/page-scene';
import { lightColors } from '@/theme';

interface PageViewProps {
  page: PageScene;
  /** Screen points for each point of the page. */
  scale: number;
}

/** Draws a printed page, always in light colours. */
export function PageView({ page, scale }: PageViewProps): ReactNode {
  const { width, height, layers } = page;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={lightColors.surface} />
      {layers.map(({ paths, texts }, layerIndex) => (
        <G key={layerIndex} strokeLinejoin="round" fontFamily="sans-serif">
          {paths.map((scenePath, index) => (
            <Path key={index} d={scenePath.path} {...getPathPaint(scenePath, lightColors)} />
          ))}
          {texts.map(({ text, x, y, fontSize, color, isBold, isStruck, anchor }, index) => (
            <Text
              key={index}
              x={x}
              y={y}
              fontSize={fontSize}
              fontWeight={isBold ? '600' : '400'}
              textDecoration={isStruck ? 'line-through' : undefined}
              textAnchor={anchor}
              fill={lightColors[color]}
            >
              {text}
            </Text>
          ))}
        </G>
      ))}
    </Svg>
  );
}
