import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { t } from '@/i18n';
import { space } from '@/theme/metrics';
import { useTextScale } from '@/theme/textScale';
import { TEXT_STYLES } from '@/theme/typography';

import { usePane } from './pane';
import { HeadingLines, MAX_HEADING_SCALE } from '../common/HeadingLines';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  onBack?: () => void;
  actions?: ReactNode;
}

/** Two lines of title and two of subtitle. */
const TALLEST_BESIDE_BUTTONS = 2 * (TEXT_STYLES.title.lineHeight + TEXT_STYLES.caption.lineHeight);

/** A title is never cut short: one that is too long to stand between the buttons goes under them. */
export function Header({ title, subtitle, icon, onBack, actions }: HeaderProps): ReactElement {
  const { width, gutters } = usePane();
  const scale = Math.min(useTextScale(), MAX_HEADING_SCALE);
  const fit = [width, scale, title, subtitle].join();
  const [failedFit, setFailedFit] = useState<string>();
  const isUnder = fit === failedFit;

  const titles = (
    <HeadingLines
      title={title}
      subtitle={subtitle}
      level={1}
      variant={isUnder ? 'heading' : 'title'}
    />
  );
  const checkFit = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (nativeEvent.layout.height > TALLEST_BESIDE_BUTTONS * scale + 1) setFailedFit(fit);
  };
  return (
    <View style={[styles.header, gutters]}>
      <Row>
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
        {icon && <Icon name={icon} size={24} />}
        <View style={styles.between} onLayout={checkFit}>
          {!isUnder && titles}
        </View>
        {actions}
      </Row>
      {isUnder && <View>{titles}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, justifyContent: 'center', gap: space.sm, paddingVertical: space.sm },
  between: { flex: 1, minWidth: 0 },
});
