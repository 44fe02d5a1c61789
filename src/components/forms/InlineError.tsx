import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Fill, Row } from '../layout/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Renders nothing without a message. */
export function InlineError({ message }: { message: string | undefined }) {
  // iOS has no live regions.
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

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
