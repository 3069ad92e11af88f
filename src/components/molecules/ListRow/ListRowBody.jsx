import { View } from 'react-native';

import { preventReceiptNumberBreaks } from '../../../domain/text';
import { useTheme } from '../../../theme';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

/** `value` is above `trailing`, and both are beside the texts, or beneath them at large text. */
function ColumnsLayout({ title, subtitle, value, trailing, isStacked }) {
  const styles = useStyles();

  return (
    <View style={isStacked ? styles.stackedBody : styles.body}>
      <View style={!isStacked && styles.texts}>
        {title}
        {subtitle}
      </View>
      {Boolean(value || trailing) && (
        <View style={isStacked ? styles.stackedEnd : styles.end}>
          {value}
          {trailing}
        </View>
      )}
    </View>
  );
}

/** `value` is on the title's line, which leaves the whole width to `subtitle` and `trailing`. */
function LinesLayout({ title, subtitle, value, trailing }) {
  const styles = useStyles();

  return (
    <View style={styles.lines}>
      <View style={styles.titleLine}>
        <View style={styles.texts}>{title}</View>
        <View style={styles.end}>{value}</View>
      </View>
      <View style={styles.subtitleLine}>
        {subtitle}
        {trailing}
      </View>
    </View>
  );
}

export function ListRowBody({
  title,
  titleColor,
  subtitle,
  hasLongSubtitle,
  value,
  valueColor,
  trailing,
}) {
  const { hasLargeText } = useTheme();
  const hasValue = value != null;
  const Layout = hasLongSubtitle && hasValue && !hasLargeText ? LinesLayout : ColumnsLayout;

  return (
    <Layout
      title={
        <Text variant="label" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
      }
      subtitle={
        Boolean(subtitle) && <Text variant="meta">{preventReceiptNumberBreaks(subtitle)}</Text>
      }
      value={
        hasValue && (
          <Text variant="label" color={valueColor}>
            {value}
          </Text>
        )
      }
      trailing={trailing}
      isStacked={hasLargeText && hasValue}
    />
  );
}
