import { Fill, Row } from '../layout/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Renders nothing without a message. */
export function InlineError({ message }: { message: string | undefined }) {
  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }
  return (
    <Row $gap="xs">
      <Icon name="alert-circle" size={16} color="danger" />
      <Fill>
        <Text role="alert" size="label" color="danger">
          {message}
        </Text>
      </Fill>
    </Row>
  );
}
