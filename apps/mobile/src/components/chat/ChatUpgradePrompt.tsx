import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { openUpgrade } from '../../store/upgrade';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function ChatUpgradePrompt(): ReactNode {
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chat.upgrade.title')}
      body={t('chat.upgrade.body')}
    >
      <Button label={t('chat.upgrade.action')} onPress={() => openUpgrade('chat')} />
    </EmptyState>
  );
}
