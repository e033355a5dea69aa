import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonKind } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';

import { exportData, type Outcome } from '../dataFlows';
import { OutcomeNote } from './OutcomeNote';

interface Props {
  label: string;
  kind: ButtonKind;
  /** Shares the button's row. */
  children?: ReactNode;
}

/** Makes a backup from outside Settings, and shows below itself what came of it. */
export function ExportButton({ children, ...button }: Props): ReactElement {
  const [outcome, setOutcome] = useState<Outcome>();
  return (
    <>
      <Row wrap>
        <Button
          {...button}
          style={styles.button}
          onPress={(press) => exportData(press).then(setOutcome)}
        />
        {children}
      </Row>
      {outcome && <OutcomeNote flow="export" outcome={outcome} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
