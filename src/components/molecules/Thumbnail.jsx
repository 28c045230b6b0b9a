import { useState } from 'react';
import useI18n from '../../hooks/view/useI18n';
import { layout } from '../../styles';
import Picture from '../atoms/Picture';
import Touchable from '../atoms/Touchable';
import PictureViewer from './PictureViewer';

/** A small picture that opens larger on a tap. */
export default function Thumbnail({ url, label, style }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('photos.enlarge', { label })}
        onPress={() => setIsOpen(true)}
        style={style}
      >
        <Picture url={url} label={label} style={layout.picture} />
      </Touchable>
      {isOpen && <PictureViewer url={url} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
