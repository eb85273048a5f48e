import type { DiagramId } from '@plinth/domain';
import { spacing } from '@plinth/tokens';
import { Canvas, DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../../components/ui';
import { DIAGRAMS } from '../diagrams';
import { DIAGRAM_WIDTH, type DiagramLabel, type Shape } from '../diagrams/shapes';

const MAX_FIGURE_WIDTH = 420;
const DASH_INTERVALS = [2, 5];

// In diagram units.
const LABEL_FONT_SIZE = 14;
const LABEL_LINE_HEIGHT = 19;

interface DiagramCardProps {
  diagramId: DiagramId;
  /** The text equivalent, shown below the drawing. */
  description: string;
}

function ShapeView({ path, fill, stroke, strokeWidth = 2, isDashed, offsetX = 0 }: Shape) {
  return (
    <Group transform={[{ translateX: offsetX }]}>
      {fill !== undefined && <Path path={path} color={fill} />}
      {stroke !== undefined && (
        <Path
          path={path}
          color={stroke}
          style="stroke"
          strokeWidth={strokeWidth}
          strokeCap="round"
          strokeJoin="round"
        >
          {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
        </Path>
      )}
    </Group>
  );
}

/**
 * A label scales with the drawing instead of the system text size, so it cannot cover a shape or
 * another label. The description follows the system text size.
 */
function LabelView({ label, scale }: { label: DiagramLabel; scale: number }) {
  const halfWidth = Math.min(label.x, DIAGRAM_WIDTH - label.x);
  return (
    <Text
      variant={label.isStrong ? 'captionStrong' : 'caption'}
      align="center"
      allowFontScaling={false}
      style={{
        position: 'absolute',
        top: label.y * scale,
        left: (label.x - halfWidth) * scale,
        width: 2 * halfWidth * scale,
        fontSize: LABEL_FONT_SIZE * scale,
        lineHeight: LABEL_LINE_HEIGHT * scale,
      }}
    >
      {label.text}
    </Text>
  );
}

export function DiagramCard({ diagramId, description }: DiagramCardProps) {
  const { title, height, shapes, labels } = DIAGRAMS[diagramId];
  const [scale, setScale] = useState(1);

  return (
    <Card surface="inverse" style={styles.card}>
      <View
        style={[styles.figure, { aspectRatio: DIAGRAM_WIDTH / height }]}
        onLayout={({ nativeEvent }) => {
          // A hidden screen can report a width of 0, and Android rejects a font size of 0.
          if (nativeEvent.layout.width > 0) setScale(nativeEvent.layout.width / DIAGRAM_WIDTH);
        }}
      >
        <View accessible role="img" aria-label={`Diagram: ${title}`} style={styles.canvas}>
          <Canvas style={styles.canvas}>
            <Group transform={[{ scale }]}>
              {shapes.map((shape, index) => (
                <ShapeView key={index} {...shape} />
              ))}
            </Group>
          </Canvas>
        </View>
        {labels.map((label, index) => (
          <LabelView key={index} label={label} scale={scale} />
        ))}
      </View>
      <Text variant="caption" color="secondary" style={styles.description}>
        {description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.sm },
  figure: { width: '100%', maxWidth: MAX_FIGURE_WIDTH, alignSelf: 'center' },
  canvas: { flex: 1 },
  description: { paddingHorizontal: spacing.md },
});
