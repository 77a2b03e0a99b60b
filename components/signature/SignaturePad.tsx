import { memo, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { LIGHT_THEME } from '@/constants/theme';
import { ColorSchemeContext } from '@/context/ColorSchemeContext';
import { buildStrokePath, type Point, type Stroke } from '@/domain/photos/signature-path';

export type SignaturePadHandle = { exportPng(): Promise<Uint8Array> };

type SignaturePadProps = {
  readonly ref: Ref<SignaturePadHandle>;
  readonly height: number;
  readonly strokes: readonly Stroke[];
  /** Takes an update function, because gesture events arrive faster than renders. */
  readonly onChange: (update: (strokes: readonly Stroke[]) => readonly Stroke[]) => void;
};

// The picture is a record that others read, so it is dark ink on white in both themes.
const { text: INK_COLOR, surface: PAPER_COLOR, strongBorder: GUIDE_COLOR } = LIGHT_THEME.colors;

/** Passes no size to `toDataURL`: iOS would crop to it, where Android scales. */
async function rasteriseSvg(svg: Svg | null): Promise<Uint8Array> {
  const base64 = svg && (await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve)));
  if (!base64) throw new Error('Svg.toDataURL returned no image');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

const StrokePath = memo(function StrokePath({ stroke }: { readonly stroke: Stroke }): ReactElement {
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={INK_COLOR}
      strokeWidth={2.75}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function SignaturePad({ ref, height, strokes, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation('checkout');
  const svgRef = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({ exportPng: () => rasteriseSvg(svgRef.current) }));

  function startStroke({ x, y }: Point): void {
    onChange((current) => [...current, [{ x, y }]]);
  }

  function extendStroke({ x, y }: Point): void {
    onChange((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), { x, y }]]);
  }

  // Without a minimum distance the gesture wins against the sheet's scroll view, and a tap makes a dot.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(extendStroke);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('signature.pad')}
        collapsable={false}
        style={[styles.pad, { height }]}
      >
        <Svg ref={svgRef} width="100%" height="100%" pointerEvents="none">
          <Rect width="100%" height="100%" fill={PAPER_COLOR} />
          {strokes.map((stroke, index) => (
            <StrokePath key={index} stroke={stroke} />
          ))}
        </Svg>
        <View pointerEvents="none" style={styles.guide}>
          <ColorSchemeContext value="light">
            <Text variant="caption" tone="secondary" isCentered maxFontSizeMultiplier={1.3}>
              {t('signature.guide')}
            </Text>
          </ColorSchemeContext>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { borderRadius: RADII.card, overflow: 'hidden', backgroundColor: PAPER_COLOR },
  guide: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    bottom: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: GUIDE_COLOR,
  },
});
