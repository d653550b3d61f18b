import { LegalDocument } from './components/LegalDocument';

export function TermsScreen() {
  return <LegalDocument name="terms" />;
}
