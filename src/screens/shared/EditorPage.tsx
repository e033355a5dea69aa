import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { confirmDiscard } from '@/components/forms/confirmDiscard';
import type { Form } from '@/components/forms/useForm';
import { Page } from '@/components/layout/Page';
import { t } from '@/i18n';
import { useLeaveGuard } from '@/navigation/leaveGuard';

import { useBack } from './useBack';

interface Props {
  title: string;
  form: Pick<Form<unknown>, 'isDirty' | 'submit' | 'wasSaved'>;
  /** Resolves to whether the editor may close. */
  onDiscard?: () => Promise<boolean>;
  children: ReactNode;
}

/** Save sits in the header, where no keyboard can cover it. Every way out asks about changes first. */
export function EditorPage({ title, form, onDiscard, children }: Props): ReactElement {
  const onBack = useBack();
  useLeaveGuard(
    form.isDirty,
    async () => form.wasSaved() || ((await confirmDiscard()) && (await (onDiscard?.() ?? true))),
  );

  return (
    <Page
      isForm
      header={{ title, onBack, actions: <Button label={t('common.save')} onPress={form.submit} /> }}
    >
      {children}
    </Page>
  );
}
