import { KeyboardController } from 'react-native-keyboard-controller';

/** Return submits when the field has `onSubmit`, and otherwise moves to the next input. */
export function getReturnKeyProps(onSubmit) {
  if (onSubmit) {
    return { enterKeyHint: 'done', onSubmitEditing: () => onSubmit() };
  }
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
}
