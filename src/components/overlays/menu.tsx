import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { space } from '@/theme/metrics';

import { present } from './overlays';
import { Sheet } from './Sheet';
import { Button } from '../common/Button';
import { useCardStyles } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Stack';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  run(): unknown;
}

interface Props {
  title: string;
  actions: MenuAction[];
  onClose(): void;
}

export function MenuList({ title, actions, onClose }: Props): ReactElement {
  return (
    <View role="menu" aria-label={title} style={useCardStyles().surface}>
      {actions.map(({ label, icon, isDestructive, run }) => (
        <Touchable
          key={label}
          role="menuitem"
          label={label}
          style={styles.item}
          onPress={() => {
            onClose();
            run();
          }}
        >
          <Row gap="snug">
            <Icon name={icon} tone={isDestructive ? 'danger' : 'accent'} />
            <Column grow>
              <Text tone={isDestructive ? 'danger' : 'text'}>{label}</Text>
            </Column>
          </Row>
        </Touchable>
      ))}
    </View>
  );
}

function MenuSheet(props: Props): ReactElement {
  return (
    <Sheet
      title={props.title}
      onClose={props.onClose}
      hasCancel
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={props.onClose} />}
    >
      <MenuList {...props} />
    </Sheet>
  );
}

export function showMenu(title: string, actions: MenuAction[]): void {
  present((close) => <MenuSheet title={title} actions={actions} onClose={close} />);
}

const styles = StyleSheet.create({ item: { minHeight: 52, paddingHorizontal: space.md } });
