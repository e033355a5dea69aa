import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';

import { confirmDiscard } from './confirmDiscard';
import type { Form } from './useForm';
import { Button } from '../common/Button';
import { Row } from '../common/Stack';
import { Sheet } from '../overlays/Sheet';

interface Props {
  title: string;
  form: Pick<Form<unknown>, 'isDirty' | 'submit'>;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet({ title, form, onClose, children }: Props): ReactElement {
  async function leave(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }
  const footer = (
    <Row wrap>
      <Button kind="secondary" label={t('common.cancel')} onPress={leave} style={styles.half} />
      <Button label={t('common.save')} onPress={form.submit} style={styles.half} />
    </Row>
  );
  return (
    <Sheet hasCancel title={title} onClose={leave} footer={footer}>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
