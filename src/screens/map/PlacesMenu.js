import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import Row from '../../components/Row.js';
import Sheet from '../../components/Sheet.js';
import { usePlaces } from './use-places.js';

/** Stands for the places bar while a recording needs the dock. */
const PlacesMenu = ({ view }) => {
  const { t } = useTranslation();
  const places = usePlaces(view);
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const handleChoose = (place) => {
    close();
    place.open();
  };
  return (
    <>
      <IconButton
        variant="floating"
        icon="menu"
        label={t('map.menu')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('map.menu')} onClose={close}>
        {places.map((place) => (
          <Row
            key={place.icon}
            icon={place.icon}
            title={place.label}
            onPress={() => handleChoose(place)}
          />
        ))}
      </Sheet>
    </>
  );
};

export default PlacesMenu;
