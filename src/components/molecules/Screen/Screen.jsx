import { View } from 'react-native';

import { ListDetail } from './ListDetail';
import { ScreenBody } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';
import { useStyles } from './styles';

/**
 * The layout of a screen: header, banner and body. With `detailPlaceholder`, the body is a list,
 * and a wide window shows `detail` beside it. See `ListDetail`.
 */
export function Screen({
  title,
  subtitle,
  onSubtitlePress,
  onBack,
  action,
  headerEnd,
  banner,
  detail,
  detailPlaceholder,
  isListEmpty,
  ...bodyProps
}) {
  const styles = useStyles();
  const body = <ScreenBody {...bodyProps} />;

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onSubtitlePress={onSubtitlePress}
        onBack={onBack}
        action={action}
        headerEnd={headerEnd}
      />
      {banner}
      {detailPlaceholder ? (
        <ListDetail
          list={body}
          detail={detail}
          placeholder={detailPlaceholder}
          isListEmpty={isListEmpty}
        />
      ) : (
        body
      )}
    </View>
  );
}
