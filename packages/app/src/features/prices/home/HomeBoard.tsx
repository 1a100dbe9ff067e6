import type { NamedMandi, NearbyCrop, NearbySeries } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { Fragment, memo } from 'react';
import { View } from 'react-native';

import { localName } from '@tarazu/domain/catalogue';
import { leadingSeries } from '@tarazu/domain/prices';
import { useWords } from '#i18n';
import { router } from '#state';
import { Icon, ListRow, makeStyles, space, Text, Touchable } from '#ui';
import { CropTile } from '#ui/crops';
import { ClosedNotice } from '../calendar/ClosedNotice';
import { $priceFilters } from '../list/filters';
import { PriceRow } from '../list/PriceRow';
import { TrendLine } from '../TrendLine';
import { standingSentence } from './sentence';

/** A single crop has the screen to itself. */
const MANDIS_FOR_ONE_CROP = 6;
const MANDIS_FOR_EACH_CROP = 3;

export interface CropBoard {
  crop: NearbyCrop;
  rows: NearbySeries[];
}

export function cropBoards(crops: readonly NearbyCrop[]): CropBoard[] {
  const mandiCount = crops.length === 1 ? MANDIS_FOR_ONE_CROP : MANDIS_FOR_EACH_CROP;
  return crops.map((crop) => ({ crop, rows: leadingSeries(crop, mandiCount) }));
}

function CropHead({ crop, rows: [lead] }: CropBoard): ReactElement {
  const styles = useStyles();
  const words = useWords();
  const { commodity } = crop;
  const sentence = lead ? standingSentence(crop, lead, words) : words.t('home.noPrices');
  return (
    <Touchable testID="crop-head" style={styles.head} onPress={() => $priceFilters.set({ commodityId: commodity.id })}>
      <CropTile name={commodity.name} category={commodity.category} size={45} />
      <View style={styles.words}>
        <View style={styles.title}>
          <Text variant="heading" grow>
            {localName(commodity, words.language)}
          </Text>
          {lead && lead.recent.days.length > 1 && <TrendLine days={lead.recent.days} prices={lead.recent.modal} />}
          <Icon name="chevron-right" size={18} />
        </View>
        {!!sentence && (
          <Text variant="caption" tone="strong" style={styles.sentence}>
            {sentence}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface HomeBoardProps {
  mandi: NamedMandi | null;
  boards: CropBoard[];
}

/** The user's crops at their own and the nearest mandis. */
export const HomeBoard = memo(function HomeBoard({ mandi, boards }: HomeBoardProps): ReactElement {
  const { t, language } = useWords();
  const ownDates = boards
    .flatMap(({ rows }) => rows)
    .flatMap(({ mandiId, date }) => (mandiId === mandi?.id ? date : []));
  return (
    <>
      {mandi && (
        <ClosedNotice mandiId={mandi.id} title={localName(mandi, language)} pricedOn={ownDates.sort().at(-1)} />
      )}
      {boards.map((board) => (
        <Fragment key={board.crop.commodity.id}>
          <CropHead {...board} />
          {board.rows.map((price) => (
            <PriceRow key={price.id} price={price} within="commodity" />
          ))}
        </Fragment>
      ))}
      {mandi && (
        <ListRow
          icon="store"
          title={t('home.allAt', { mandi: localName(mandi, language) })}
          onPress={() => router.open('Mandi', { mandiId: mandi.id })}
        />
      )}
      <ListRow
        icon={boards.length > 0 ? 'pencil' : 'wheat'}
        tone={boards.length > 0 ? undefined : 'accent'}
        title={t(boards.length > 0 ? 'home.change' : 'home.invite')}
        onPress={() => router.open('MyCrops')}
      />
    </>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
  sentence: { lineHeight: 19 },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
