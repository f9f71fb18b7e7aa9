import { useState, type ReactNode } from 'react';
import { AboutStep } from '../../components/onboarding/AboutStep';
import { BirthdateStep } from '../../components/onboarding/BirthdateStep';
import { FinishStep } from '../../components/onboarding/FinishStep';
import { useMe } from '../../hooks/useMe';
import type { Place } from '../../hooks/usePlace';

/** The step follows from what the server holds, so onboarding resumes on any device. */
export function OnboardingScreen(): ReactNode {
  const { profile } = useMe();
  const [wentBack, setWentBack] = useState(false);
  const [place, setPlace] = useState<Place>();
  if (!profile) return <BirthdateStep />;

  const { displayName, genderIdentity, interestedIn } = profile;
  const isIntroduced = displayName !== null && genderIdentity !== null && interestedIn.length > 0;
  if (!isIntroduced || wentBack) return <AboutStep onDone={() => setWentBack(false)} />;
  return <FinishStep place={place} onPlace={setPlace} onBack={() => setWentBack(true)} />;
}
