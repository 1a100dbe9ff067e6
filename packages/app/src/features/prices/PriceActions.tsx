import type { PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { IconName } from '#ui';

import { omit } from 'es-toolkit';
import { View } from 'react-native';

import { useT } from '#i18n';
import { usePriceAlerts } from '#queries/priceAlerts';
import { addPin, removePin, usePins } from '#queries/pricePins';
import { router } from '#state';
import { Icon, makeStyles, radius, space, Text, Touchable, useAction } from '#ui';
import { follows } from './naming';

interface ActionProps {
  icon: IconName;
  label: string;
  isOn?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Action({ icon, label, isOn, ...touchable }: ActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchable} style={styles.action}>
      <Icon name={icon} size={18} tone={isOn ? 'accent' : 'muted'} filled={isOn} />
      <Text variant="caption" tone={isOn ? 'accent' : 'strong'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** What a reader can do about the price on the screen: pin it, set an alert on it, or find where to sell. */
export function PriceActions(selection: PriceSelection): ReactElement {
  const styles = useStyles();
  const t = useT();
  // Its form is a larger download than the chart, and few visits open it.
  const alertSheet = useAction({ run: () => import('./alerts/PriceAlertSheet') });
  const pinned = usePins()?.find((one) => follows(one, selection));
  const alertCount = usePriceAlerts().data?.filter((one) => follows(one, selection)).length ?? 0;
  const pin = useAction({ ...addPin, success: t('prices.pins.pinned') });
  const unpin = useAction(removePin);

  return (
    <View style={styles.actions}>
      <Action
        icon="pin"
        label={t(pinned ? 'prices.pins.unpin' : 'prices.pins.pin')}
        isOn={!!pinned}
        disabled={pin.isPending || unpin.isPending}
        onPress={() => (pinned ? unpin.mutate(pinned.id) : pin.mutate(selection))}
      />
      <Action
        icon={alertCount > 0 ? 'bell' : 'bell-plus'}
        label={alertCount > 0 ? t('prices.alerts.count', { count: alertCount }) : t('prices.alerts.add')}
        isOn={alertCount > 0}
        disabled={alertSheet.isPending}
        onPress={() => alertSheet.mutate()}
      />
      <Action
        icon="truck"
        label={t('prices.sell.title')}
        onPress={() => router.open('WhereToSell', omit(selection, ['mandiId']))}
      />
      {alertSheet.data && <alertSheet.data.PriceAlertSheet selection={selection} onClose={alertSheet.reset} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  actions: { flexDirection: 'row', gap: space.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
