import { Fill, Row } from '../layout/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Renders nothing without a message. */
export function InlineError({ message }: { message: string | undefined }) {
  if (message === undefined) {
    return null;
  }
  return (
    <Row $gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <Fill>
        <Text role="alert" aria-live="polite" size="label" color="danger">
          {message}
        </Text>
      </Fill>
    </Row>
  );
}
