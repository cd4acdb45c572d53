import { useTranslation } from 'react-i18next';
import { CHORD_TYPES } from '../../constants/chordTypes';
import { LESSONS } from '../../constants/lessons';
import { SCALES } from '../../constants/scales';
import { colors } from '../../constants/theme';
import Icon from '../Icon';
import Panel from '../Panel';
import Row from '../Row';

const BENEFIT_ICONS = {
  ads: 'eye-off',
  catalog: 'musical-notes',
  lessons: 'school',
  guitar: 'flash',
};

const countVipItems = (catalog) => catalog.filter((item) => item.vipOnly).length;
const COUNTS = {
  scaleCount: countVipItems(SCALES),
  chordCount: countVipItems(CHORD_TYPES),
  lessonCount: countVipItems(LESSONS),
};

export default function BenefitList() {
  const { t } = useTranslation();
  return (
    <Panel>
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <Row
          key={name}
          title={t(`vip.benefits.${name}.title`, COUNTS)}
          detail={t(`vip.benefits.${name}.detail`)}
          leading={<Icon name={icon} size={22} color={colors.amber} />}
        />
      ))}
    </Panel>
  );
}
