import { useState, type ReactNode } from 'react';
import { usePhotos } from '../../hooks/usePhotos';
import { useSavePlace, type Place } from '../../hooks/usePlace';
import { t } from '../../i18n';
import { failureText } from '../../services/api/failure';
import { useUploads } from '../../store/uploads';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { FirstPhoto } from './FirstPhoto';
import { FirstPlace } from './FirstPlace';
import { Step } from './Step';

interface Props {
  place: Place | undefined;
  onPlace: (place: Place) => void;
  onBack: () => void;
}

/** The place is saved last, by the button, because saving it is what completes onboarding. */
export function FinishStep({ place, onPlace, onBack }: Props): ReactNode {
  const { photos } = usePhotos();
  const uploading = useUploads().some(({ error }) => !error);
  const [tried, setTried] = useState(false);
  const save = useSavePlace();

  function whatIsMissing(): string | undefined {
    if (uploading) return t('profile.onboarding.finish.photoUnderWay');
    if (photos.length === 0) return t('profile.onboarding.finish.photoMissing');
    return place ? undefined : t('profile.onboarding.finish.placeMissing');
  }
  const missing = tried ? whatIsMissing() : undefined;

  function finish(): void {
    setTried(true);
    if (place && !whatIsMissing()) save.mutate(place);
  }

  return (
    <Step
      name="finish"
      onBack={onBack}
      footer={
        <>
          <InlineError message={missing ?? (save.error ? failureText(save.error) : undefined)} />
          <Button
            label={t('profile.onboarding.finish.start')}
            busy={save.isPending}
            onPress={finish}
          />
        </>
      }
    >
      <FirstPhoto />
      <FirstPlace place={place} onChange={onPlace} />
    </Step>
  );
}
