import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { Button, StyleSheet, TextInput, View } from 'react-native';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function isSelectable(date, minimumDate, maximumDate) {
  const isTooEarly = minimumDate && date < startOfDay(minimumDate);
  const isTooLate = maximumDate && startOfDay(date) > maximumDate;
  return isValid(date) && !isTooEarly && !isTooLate;
}

/** A text field in place of the native picker, which renders nothing in a browser or in Jest. */
export function FakeDateTimePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const [text, setText] = useState(format(value, FORMATS[mode]));
  const date = parse(text, FORMATS[mode], value);

  return (
    <View style={styles.container}>
      <TextInput
        accessibilityLabel="Picker value"
        placeholder={FORMATS[mode]}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Button
        title="Confirm picker"
        disabled={!isSelectable(date, minimumDate, maximumDate)}
        onPress={() => onConfirm(date)}
      />
      <Button title="Cancel picker" color="gray" onPress={() => onCancel()} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingVertical: 8 },
  input: { backgroundColor: 'white', borderColor: 'gray', borderWidth: 1, padding: 8 },
});
