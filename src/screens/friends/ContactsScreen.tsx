import { useTranslation } from 'react-i18next';

import { PermissionPrompt } from '../../components/common/PermissionPrompt';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { FindableSwitch } from '../../components/user/FindableSwitch';
import { usePermission } from '../../hooks/usePermission';
import { ContactList } from './components/ContactList';

export function ContactsScreen() {
  const { t } = useTranslation();
  const permission = usePermission('contacts');
  const { status } = permission;
  const findableSwitch = (
    <RowGroup>
      <FindableSwitch />
    </RowGroup>
  );

  return (
    <Screen title={t('people.contacts')}>
      {status === 'granted' && <ContactList header={findableSwitch} />}
      {status && status !== 'granted' && (
        <ScrollBody>
          <PermissionPrompt
            permission={permission}
            icon="book"
            title={t('people.contactsPromptTitle')}
            message={t('people.contactsPromptMessage')}
          />
          {findableSwitch}
        </ScrollBody>
      )}
    </Screen>
  );
}
