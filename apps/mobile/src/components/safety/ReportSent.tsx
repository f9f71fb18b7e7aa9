import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBlock } from '../../hooks/useBlocks';
import { t } from '../../i18n';
import { showFailure } from '../../store/toast';
import { Button } from '../common/Button';
import { SentScreen } from './SentScreen';

interface Props {
  memberId: string;
  alreadyBlocked: boolean;
}

/** Offers the block once more, because the form's switch is below the fold on most phones. */
export function ReportSent({ memberId, alreadyBlocked }: Props): ReactNode {
  const navigation = useNavigation();
  const block = useBlock();
  const blocked = alreadyBlocked || block.isSuccess;

  return (
    <SentScreen
      title={t('safety.report.sentTitle')}
      body={t(blocked ? 'safety.report.sentAndBlocked' : 'safety.report.sentBody')}
      // After a block, the screens behind this one are about somebody who is gone.
      onDone={() => navigation.dispatch(blocked ? StackActions.popToTop() : StackActions.pop())}
    >
      {!blocked && (
        <Button
          look="secondary"
          icon="ban-outline"
          label={t('safety.report.alsoBlock')}
          busy={block.isPending}
          onPress={() => block.mutate(memberId, { onError: showFailure })}
        />
      )}
    </SentScreen>
  );
}
