import { LegalDocument } from './components/LegalDocument';

export function PrivacyScreen() {
  return <LegalDocument name="privacy" />;
}
