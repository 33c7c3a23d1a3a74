import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { LoginItemRow } from '../../components/LoginItemRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useServices } from '../../components/ServicesContext';

const STORAGE_KEY = 'hasOfferedLoginItem';

/** Appears on Mac, in the first setup only. Settings has the same switch. */
export function LoginItemOffer() {
  const { t } = useTranslation();
  const { deviceStorage, loginItem } = useServices();
  const [isOffered, setIsOffered] = useState(false);

  useEffect(() => {
    async function offerOnce() {
      if ((await deviceStorage.getItem(STORAGE_KEY)) === null) {
        setIsOffered(true);
        await deviceStorage.setItem(STORAGE_KEY, 'true');
      }
    }
    if (loginItem !== null) void offerOnce();
  }, [deviceStorage, loginItem]);

  if (loginItem === null || !isOffered) return null;
  return (
    <>
      <SectionLabel>{t('setup.scope.thisMac')}</SectionLabel>
      <ListCard>
        <LoginItemRow loginItem={loginItem} />
      </ListCard>
    </>
  );
}
