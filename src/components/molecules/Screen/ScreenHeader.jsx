import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { joinDetails } from '../../../domain/text';
import { useTranslation } from '../../../i18n/useTranslation';
import { Gradient } from '../../atoms/Gradient/Gradient';
import { Icon } from '../../atoms/Icon/Icon';
import { Row } from '../../atoms/Row/Row';
import { FittedText } from '../../atoms/Text/FittedText';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { HeaderAction } from '../HeaderAction/HeaderAction';
import { useStyles } from './styles';

const SUBTITLE_HIT_SLOP = { top: 22, bottom: 10 };

function SubtitleText(textProps) {
  return (
    <Text variant="meta" weight="medium" color="onGradient" numberOfLines={1} {...textProps} />
  );
}

/** `subtitle` is a text, or `[branch, business]`, of which the business is truncated first. */
function Subtitle({ subtitle, onPress }) {
  const styles = useStyles();
  const [text, suffix] = [subtitle].flat().filter(Boolean);
  const texts = (
    <>
      <SubtitleText style={suffix ? styles.subtitlePrefix : styles.subtitle}>{text}</SubtitleText>
      {Boolean(suffix) && <SubtitleText style={styles.subtitle}>· {suffix}</SubtitleText>}
    </>
  );

  if (!onPress) {
    return <View style={styles.subtitleRow}>{texts}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={joinDetails([text, suffix])}
      hitSlop={SUBTITLE_HIT_SLOP}
      onPress={() => onPress()}
      style={styles.subtitleRow}
    >
      {texts}
      <Icon name="caret-down" size={11} color="onGradient" />
    </Touchable>
  );
}

/** `action` has the props of one `HeaderAction`, or is an array of them. */
export function ScreenHeader({ title, subtitle, onSubtitlePress, onBack, action, headerEnd }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const actions = [action].flat().filter(Boolean);

  return (
    <Gradient
      style={[
        styles.gradient,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Row style={styles.header}>
        {onBack && (
          <Touchable accessibilityLabel={t('back')} onPress={onBack} style={styles.backButton}>
            <Icon name="chevron-back" size={26} color="onGradient" />
          </Touchable>
        )}
        <View style={styles.titles}>
          <FittedText role="heading" variant="title" color="onGradient">
            {title}
          </FittedText>
          {Boolean(subtitle) && <Subtitle subtitle={subtitle} onPress={onSubtitlePress} />}
        </View>
        {actions.map((props, index) => (
          <HeaderAction key={index} {...props} />
        ))}
        {headerEnd}
      </Row>
    </Gradient>
  );
}
