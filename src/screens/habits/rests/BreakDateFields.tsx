import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/Stack';
import { PickerField } from '@/components/forms/PickerField';
import { Toggle } from '@/components/forms/Toggle';
import type { Form } from '@/components/forms/useForm';
import { isIsoDate, type IsoDate } from '@/domain/calendar';
import type { BreakDates } from '@/domain/habits/breakForm';
import { t } from '@/i18n';
import { useTextScale } from '@/theme/textScale';

const DATE_WIDTH = 160;

export function BreakDateFields({ form }: { form: Form<BreakDates> }): ReactElement {
  const half = [styles.half, { flexBasis: DATE_WIDTH * useTextScale() }];
  const [from, until] = [form.field('from'), form.field('until')];

  function moveStart(date: IsoDate): void {
    from.onChange(date);
    if (isIsoDate(date) && date > until.value) until.onChange(date);
  }

  return (
    <>
      <Row wrap style={styles.dates}>
        <View style={half}>
          <PickerField mode="date" label={t('rests.from')} {...from} onChange={moveStart} />
        </View>
        {!form.values.isEndless && (
          <View style={half}>
            <PickerField mode="date" label={t('rests.to')} {...until} />
          </View>
        )}
      </Row>
      <Toggle label={t('rests.endless')} {...form.field('isEndless')} />
    </>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1 },
});
