import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { FieldFrame } from '@/components/forms/FieldFrame';
import type { Field } from '@/components/forms/useForm';
import { t } from '@/i18n';
import { HABIT_COLORS } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { themedStyles, useHabitColor, useScheme } from '@/theme/theme';

const ICONS = [
  'leaf',
  'water',
  'walk',
  'book',
  'call',
  'wallet',
  'body',
  'musical-notes',
  'bed',
  'restaurant',
  'barbell',
  'bicycle',
  'pencil',
  'heart',
  'medkit',
  'language',
  'home',
  'moon',
  'sunny',
  'brush',
  'school',
  'paw',
  'code-slash',
  'star',
  'ban',
  'hand-left',
  'logo-no-smoking',
  'wine',
  'cafe',
  'fast-food',
  'phone-portrait',
  'cart',
] as const;
const COLOR_NAMES = Object.keys(HABIT_COLORS) as (keyof typeof HABIT_COLORS)[];

function Swatches({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <FieldFrame label={label}>
      <Row wrap gap="none" role="radiogroup" aria-label={label}>
        {children}
      </Row>
    </FieldFrame>
  );
}

export function IconField({
  color,
  value,
  onChange,
}: Field<string> & { color: string }): ReactElement {
  const styles = useStyles();
  const backgroundColor = useHabitColor(color);
  return (
    <Swatches label={t('habitEditor.icon')}>
      {ICONS.map((icon) => (
        <Touchable
          key={icon}
          role="radio"
          label={t(`habitEditor.icons.${icon}`)}
          aria-checked={icon === value}
          style={[styles.swatch, icon === value && { backgroundColor }]}
          onPress={() => onChange(icon)}
        >
          <Icon name={icon} tone={icon === value ? 'onAccent' : 'secondary'} />
        </Touchable>
      ))}
    </Swatches>
  );
}

export function ColorField({ value, onChange }: Field<string>): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  return (
    <Swatches label={t('habitEditor.color')}>
      {COLOR_NAMES.map((name) => {
        const pair = HABIT_COLORS[name];
        const isChosen = pair.light === value.toUpperCase();
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`habitEditor.colors.${name}`)}
            aria-checked={isChosen}
            style={[styles.swatch, { backgroundColor: pair[scheme] }]}
            onPress={() => onChange(pair.light)}
          >
            {isChosen && <Icon name="checkmark" size={24} tone="onAccent" />}
          </Touchable>
        );
      })}
    </Swatches>
  );
}

const useStyles = themedStyles((colors) => ({
  // The gap is drawn inside the target, so that eight fit across a phone.
  swatch: {
    borderWidth: 2,
    borderColor: colors.page,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
