import { AccountFooter } from '@/components/auth/account-footer';
import { CentredPage } from '@/components/layout/centred-page';
import { NameForm } from '@/components/people/name-form';

type WelcomeScreenProps = { offeredName: string };

export function WelcomeScreen({ offeredName }: WelcomeScreenProps) {
  return (
    <CentredPage
      title="Welcome to Lintel"
      message="What should we call you?"
      below={<AccountFooter />}
    >
      <NameForm name={offeredName} submitLabel="Continue" />
    </CentredPage>
  );
}
