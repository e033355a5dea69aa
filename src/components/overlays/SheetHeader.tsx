import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { t } from '@/i18n';
import { space, TOUCH_TARGET } from '@/theme/metrics';

import { HeadingLines } from '../common/HeadingLines';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Stack';

export interface SheetTitles {
  title: string;
  subtitle?: string;
  /** Drawn before the title, such as a habit's ring. */
  leading?: ReactNode;
}

interface Props extends SheetTitles, Pick<ViewProps, 'onLayout'> {
  titleRef: Ref<View>;
  /** Without it there is no close button. */
  onClose?: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  titleRef,
  onClose,
  onLayout,
}: Props): ReactElement {
  return (
    <Row gap="snug" style={styles.header} onLayout={onLayout}>
      {leading}
      <View ref={titleRef} accessible tabIndex={-1} style={styles.titles}>
        <HeadingLines title={title} subtitle={subtitle} level={2} />
      </View>
      {onClose && <IconButton bare icon="close" label={t('common.close')} onPress={onClose} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingBottom: space.sm },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
