import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/common/RowGroup';
import { StateView } from '../../components/common/StateView';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { FindableSwitch } from '../../components/user/FindableSwitch';
import { usePermission } from '../../hooks/usePermission';
import { ContactList } from './components/ContactList';

export function ContactsScreen() {
  const { t } = useTranslation();
  const { status, request } = usePermission('contacts');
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
          <StateView
            icon="book"
            title={t('people.contactsPromptTitle')}
            message={t('people.contactsPromptMessage')}
            action={{
              label: t(
                status === 'blocked'
                  ? 'common.openSettings'
                  : 'people.allowContacts',
              ),
              onPress: request,
            }}
          />
          {findableSwitch}
        </ScrollBody>
      )}
    </Screen>
  );
}
