import type { ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Meter } from '@/components/common/Meter';
import { Text } from '@/components/common/Text';
import { present } from '@/components/overlays/overlays';
import { Sheet } from '@/components/overlays/Sheet';
import type { OnProgress } from '@/domain/progress';
import { t } from '@/i18n';

const usePercentDone = create(() => 0);

function ProgressSheet({ title }: { title: string }): ReactElement {
  const percent = usePercentDone();
  return (
    <Sheet title={title}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Meter share={percent / 100} />
      </View>
      <Text variant="caption" tone="secondary" aria-hidden>
        {t('common.percent', { percent })}
      </Text>
    </Sheet>
  );
}

let isRunning = false;

/**
 * Runs one long job at a time, since a second share sheet or file picker would throw.
 * From its first report, its progress covers the screen, so nothing else can change meanwhile.
 */
export async function runJob<Result>(
  title: string,
  work: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result | undefined> {
  if (isRunning) return undefined;
  isRunning = true;
  let closeSheet: (() => void) | undefined;
  try {
    return await work((share) => {
      usePercentDone.setState(Math.round(share * 100), true);
      closeSheet ??= present(() => <ProgressSheet title={title} />);
    });
  } finally {
    isRunning = false;
    closeSheet?.();
  }
}
