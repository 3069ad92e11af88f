import { Column } from '../atoms/Column/Column';
import { Icon } from '../atoms/Icon/Icon';
import { Row } from '../atoms/Row/Row';
import { Text } from '../atoms/Text/Text';

/** Puts `label` above a control, and its `error` or else its `hint` beneath it. */
export function FieldFrame({ label, hint, error, flex, children }) {
  return (
    <Column gap="sm" flex={flex}>
      {Boolean(label) && (
        <Text variant="meta" weight="bold">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={16} color="danger" />
          <Text flex variant="meta" weight="medium" color="danger">
            {error}
          </Text>
        </Row>
      )}
      {!error && Boolean(hint) && <Text variant="meta">{hint}</Text>}
    </Column>
  );
}
