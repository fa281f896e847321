import { EBGaramond_400Regular } from '@expo-google-fonts/eb-garamond/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { useFonts } from 'expo-font';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { type Scene, SHADE_STOPS } from '@domain/slides/scene';
import { rectangle } from '@domain/slides/slide-parts';

const FAMILIES = { sans: 'SlideSans', serif: 'SlideSerif' };
const FONT_FILES = { [FAMILIES.sans]: Inter_500Medium, [FAMILIES.serif]: EBGaramond_400Regular };

type SceneOverlayProps = { scene: Scene };

/** Everything of a scene that is not a picture. */
export function SceneOverlay({
  scene: { width, height, shade, shapes, lines },
}: SceneOverlayProps) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const shadeId = useId();

  return (
    <Svg
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      {shade && (
        <>
          <Defs>
            <LinearGradient id={shadeId} x1="0" y1="0" x2="0" y2="1">
              {SHADE_STOPS.map(({ offset, opacity }) => (
                <Stop key={offset} offset={offset} stopColor={shade.fill} stopOpacity={opacity} />
              ))}
            </LinearGradient>
          </Defs>
          <Path d={rectangle(shade.box)} fill={`url(#${shadeId})`} />
        </>
      )}
      {shapes.map(({ d, fill }) => (
        <Path key={d} d={d} fill={fill} fillRule="evenodd" />
      ))}
      {(hasFonts || fontError) &&
        lines.map((line, index) => (
          <Text
            key={index}
            x={line.x}
            y={line.y}
            textAnchor={line.anchor}
            fontFamily={FAMILIES[line.typeface]}
            fontSize={line.sizePx}
            letterSpacing={line.trackingPx}
            fill={line.fill}
          >
            {line.text}
          </Text>
        ))}
    </Svg>
  );
}
