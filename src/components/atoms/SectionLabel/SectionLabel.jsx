import { Row } from '../Row/Row';
import { Text } from '../Text/Text';

export function SectionLabel({ trailing, children }) {
  return (
    <Row>
      <Text flex role="heading" variant="meta" weight="bold">
        {children}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="meta" weight="bold">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
    </Row>
  );
}
