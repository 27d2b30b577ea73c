import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useToast } from '../../context/ServicesContext.js';
import Button from '../Button.js';
import IconButton from '../IconButton.js';

/** Plays the voice note in the file `name`. */
const PlayButton = ({ name, isCompact = false }) => {
  const { t } = useTranslation();
  const { markers, adapters } = useServices();
  const toast = useToast();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const end = () => setIsPlaying(false);
    const starting = markers
      .uriOf(name)
      .then((uri) => adapters.speaker.play(uri, end))
      .catch((error) => {
        toast.showError(error);
        end();
      });
    return () => void starting.then((stop) => stop?.());
  }, [isPlaying, name, markers, adapters, toast]);

  const props = {
    icon: isPlaying ? 'stop' : 'play',
    label: isPlaying ? t('markers.voice.stopPlaying') : t('markers.voice.play'),
    onPress: () => setIsPlaying(!isPlaying),
  };
  return isCompact ? <IconButton {...props} /> : <Button variant="secondary" {...props} />;
};

export default PlayButton;
