import { useTranslation } from 'react-i18next';
import { Path, Svg } from 'react-native-svg';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import { useTraceLine } from '../../../components/map/use-trace-line.js';
import Row from '../../../components/Row.js';
import Sheet from '../../../components/Sheet.js';
import { useFormat } from '../../../context/ServicesContext.js';
import { useColors } from '../../../context/ThemeContext.js';
import { mayBeOnline } from '../../../rules/receipts.js';
import { outlinePath } from '../../../rules/track/drawing.js';
import { keptRanges } from '../../../rules/track/ranges.js';

const MAX_PREVIEWS = 20;
const SIZE = 88;
const MARGIN = 4;
const ROUND_LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

const Preview = ({ trace, ranges, hiddenM }) => {
  const colors = useColors();
  const { t } = useTranslation();
  const format = useFormat();
  const before = useTraceLine(trace, keptRanges(trace), null);
  const after = useTraceLine(trace, ranges ?? keptRanges(trace), null);
  const pathOf = (lines) =>
    before.length > 0 ? outlinePath(lines, SIZE - 2 * MARGIN, before) : '';
  const cuts = Object.entries(hiddenM).map(([side, lengthM]) =>
    t(`ends.preview.${side}`, { length: format.length(lengthM) }),
  );

  return (
    <Row
      title={trace.name}
      detail={ranges ? cuts.join('\n') : t('ends.preview.tooShort')}
      leading={
        <Svg
          aria-hidden
          width={SIZE}
          height={SIZE}
          viewBox={`${-MARGIN} ${-MARGIN} ${SIZE} ${SIZE}`}
        >
          <Path
            d={pathOf(before)}
            stroke={colors.textFaint}
            strokeWidth={1.5}
            strokeDasharray="1 4"
            {...ROUND_LINE}
          />
          <Path d={pathOf(after)} stroke={colors.stop} strokeWidth={3} {...ROUND_LINE} />
        </Svg>
      }
    />
  );
};

/** Shows what hiding the ends would leave of each trace, before anything is trimmed. */
const HideEndsSheet = ({ trims, isBusy, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const count = trims.filter((trim) => trim.ranges).length;
  return (
    <Sheet
      visible
      title={t('ends.hide')}
      onClose={onClose}
      footer={
        count > 0 && (
          <Button
            icon="cut-outline"
            label={t('ends.preview.confirm', { count })}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        )
      }
    >
      <AppText variant="secondary">{t('ends.preview.hint')}</AppText>
      {trims.some(({ trace }) => mayBeOnline(trace)) && (
        <AppText variant="secondary">{t('ends.preview.online')}</AppText>
      )}
      {trims.slice(0, MAX_PREVIEWS).map((trim) => (
        <Preview key={trim.trace.id} {...trim} />
      ))}
      {trims.length > MAX_PREVIEWS && (
        <AppText variant="secondary">
          {t('ends.preview.more', { count: trims.length - MAX_PREVIEWS })}
        </AppText>
      )}
    </Sheet>
  );
};

export default HideEndsSheet;
