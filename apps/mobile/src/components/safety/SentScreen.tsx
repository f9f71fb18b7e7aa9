import { useEffect, type ReactNode } from 'react';
import { t } from '../../i18n';
import { announce } from '../common/announce';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

interface Props {
  title: string;
  body: string;
  onDone: () => void;
  /** A further step to offer. */
  children?: ReactNode;
}

/** Takes a form's place once it is sent. */
export function SentScreen({ title, body, onDone, children }: Props): ReactNode {
  useEffect(() => announce(title), [title]);
  return (
    <Screen footer={<Button label={t('common.done')} onPress={onDone} />}>
      <EmptyState icon="checkmark-circle-outline" title={title} body={body}>
        {children}
      </EmptyState>
    </Screen>
  );
}
