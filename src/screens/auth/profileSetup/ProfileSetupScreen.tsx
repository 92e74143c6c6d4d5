import { useProfile } from '../../../services/api/profile';
import { ConfirmEmailStep } from './ConfirmEmailStep';
import { DetailsStep } from './DetailsStep';
import { FirstChildStep } from './FirstChildStep';

/** The server decides the step, so setup resumes where it stopped, on any phone. */
export function ProfileSetupScreen() {
  const { setupStep } = useProfile();
  if (setupStep === 'confirm_email') return <ConfirmEmailStep />;
  return setupStep === 'details' ? <DetailsStep /> : <FirstChildStep />;
}
