import type { WeeklyClosing } from '@tarazu/domain/desk';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { Form } from '#ui';

import { useState } from 'react';

import { Refusal } from '@tarazu/domain/messages';
import { StateField } from '#features/catalogue';
import { OwnMandiField } from '#features/prices';
import { useT } from '#i18n';
import { useUser } from '#state';
import { Segmented } from '#ui';

export type Place = Pick<WeeklyClosing, 'mandiId' | 'state'>;

const REACHES = ['mandi', 'state', 'india'] as const;
type Reach = (typeof REACHES)[number];

interface Reaching {
  reach: Reach;
  setReach: (reach: Reach) => void;
  /** The place that the form's values name at this reach. Throws if it has not been picked. */
  placeOf: (values: Place) => Place;
}

function reachOf(place: Place | undefined): Reach {
  if (!place || place.mandiId) return 'mandi';
  return place.state ? 'state' : 'india';
}

export function useReach(start: Place | undefined): Reaching {
  const [reach, setReach] = useState(reachOf(start));
  function placeOf(values: Place): Place {
    if (reach === 'india') return {};
    const field = reach === 'mandi' ? 'mandiId' : 'state';
    if (!values[field]) throw new Refusal('invalid', 'choice_invalid', { field });
    return { [field]: values[field] };
  }
  return { reach, setReach, placeOf };
}

export function PlaceChoice<Values extends FieldValues, Output>({
  form,
  reach,
  setReach,
}: Reaching & { form: Form<Values, Output> }): ReactElement {
  const t = useT();
  const { mandiLimit } = useUser();
  return (
    <>
      {!mandiLimit && (
        <Segmented
          label={t('desk.closing.place')}
          options={REACHES.map((value) => ({ value, label: t(`desk.closing.reach.${value}`) }))}
          value={reach}
          onChange={setReach}
        />
      )}
      {reach === 'mandi' && <OwnMandiField form={form} name={'mandiId' as Path<Values>} />}
      {reach === 'state' && <StateField form={form} name={'state' as Path<Values>} />}
    </>
  );
}
