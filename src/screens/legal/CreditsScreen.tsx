import { LegalDocument } from './components/LegalDocument';

export function CreditsScreen() {
  return <LegalDocument name="credits" />;
}
