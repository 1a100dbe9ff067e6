import type { Commodity } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';

import { View } from 'react-native';

import { localName } from '@tarazu/domain/catalogue';
import { useWords } from '#i18n';
import { Icon, makeStyles, radius, space, Text, tint, Touchable, useTheme } from '#ui';
import { CropTile } from '#ui/crops';

const TILE_SIZE = 54;

interface CropGridProps {
  crops: Commodity[];
  chosenIds: string[];
  onToggle: (id: string) => void;
  onMore: () => void;
}

export function CropGrid({ crops, chosenIds, onToggle, onMore }: CropGridProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t, language } = useWords();
  return (
    <View role="group" aria-label={t('home.crops')} style={styles.grid}>
      {crops.map((crop) => {
        const isChosen = chosenIds.includes(crop.id);
        return (
          <View key={crop.id} style={styles.cell}>
            <Touchable
              role="checkbox"
              aria-checked={isChosen}
              feedback="dim"
              style={[styles.crop, isChosen && styles.chosen]}
              onPress={() => onToggle(crop.id)}
            >
              <CropTile name={crop.name} category={crop.category} size={TILE_SIZE} />
              <Text variant="caption" tone="strong" align="center" bold={isChosen}>
                {localName(crop, language)}
              </Text>
              {isChosen && (
                <View style={styles.tick}>
                  <Icon name="check" size={14} color={colors.onFill} />
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
      <View style={styles.cell}>
        <Touchable style={styles.crop} onPress={onMore}>
          <View style={styles.more}>
            <Icon name="search" size={26} tone="strong" />
          </View>
          <Text variant="caption" tone="strong" align="center">
            {t('home.otherCrop')}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '25%', padding: 2 },
  crop: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.sheet,
  },
  chosen: { borderColor: colors.accent, backgroundColor: tint(colors.accent, 0.06) },
  tick: {
    position: 'absolute',
    top: 2,
    right: 2,
    padding: 3,
    borderRadius: radius.sheet,
    backgroundColor: colors.accent,
  },
  more: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
}));
