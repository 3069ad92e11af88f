import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Button, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../i18n/useTranslation';
import { useTheme } from '../../theme';
import { useStyles } from './styles';

const DISPLAYS_BY_MODE = { date: 'inline', time: 'spinner' };
// Both locales use the 24-hour clock, like the rest of the app.
const LOCALES_BY_LANGUAGE = { en: 'en-GB', id: 'id-ID' };

/** iOS provides only the picker view, so this adds the sheet and its buttons. */
export function IosDateTimePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <Pressable accessible={false} style={styles.dismissArea} onPress={onCancel} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.toolbar}>
            <Button title={t('cancel')} color={colors.textSecondary} onPress={onCancel} />
            <Button
              title={t('done')}
              color={colors.primary}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
          <NativeDateTimePicker
            mode={mode}
            display={DISPLAYS_BY_MODE[mode]}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={LOCALES_BY_LANGUAGE[i18n.language]}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.primary}
            style={styles.picker}
            onValueChange={(event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}
