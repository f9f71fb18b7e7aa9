import type { ReactNode } from 'react';
import { useIsWide } from '../../hooks/useIsWide';
import { useModerationList } from '../../hooks/useModeration';
import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { MemberTileSkeleton } from '../members/MemberTile';
import { PhotoReview } from './PhotoReview';

const WIDE_COLUMNS = 3;

export function PhotoQueue(): ReactNode {
  return (
    <PagedList
      list={useModerationList('photos')}
      columns={useIsWide() ? WIDE_COLUMNS : 1}
      renderItem={({ photo, owner, createdAt }) => (
        <PhotoReview key={photo.key} photo={photo} owner={owner} waitingSince={createdAt} />
      )}
      skeleton={<MemberTileSkeleton />}
      empty={
        <EmptyState
          icon="images-outline"
          title={t('moderation.photos.emptyTitle')}
          body={t('moderation.photos.emptyBody')}
        />
      }
    />
  );
}
