import { Text } from './Text';

/** Wraps a phrase onto a second line. A single word shrinks instead, so that it never breaks. */
export function FittedText({ children, ...textProps }) {
  const isPhrase = String(children).includes(' ');

  return (
    <Text numberOfLines={isPhrase ? 2 : 1} adjustsFontSizeToFit={!isPhrase} {...textProps}>
      {children}
    </Text>
  );
}
