import type { Commodity } from '@tarazu/domain/catalogue';

import { createElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { cropPicture, GROUP_COLORS } from '@tarazu/domain/look';
import { radius, tint, useTheme } from '../theme';
import { CROP_ICONS } from './pictures';

const PICTURE_SHARE = 2 / 3;
const STROKE_WIDTH = 1.6;

interface CropTileProps {
  /** In English. */
  name: string;
  category?: Commodity['category'];
  size?: number;
}

/** A commodity's picture on a tile tinted for its group, for people who find their way by sight. */
export const CropTile = memo(function CropTile({ name, category = 'other', size = 36 }: CropTileProps) {
  const color = GROUP_COLORS[useTheme().name][category];
  const picture = cropPicture(CROP_ICONS, name, category);
  const side = size * PICTURE_SHARE;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: tint(color) }]}>
      {typeof picture === 'string' ? (
        <Svg width={side} height={side} viewBox="0 0 24 24">
          <Path
            d={picture}
            fill="none"
            stroke={color}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        createElement(picture, { size: side, color, strokeWidth: STROKE_WIDTH })
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
